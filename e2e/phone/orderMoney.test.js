import { screen } from "@testing-library/react-native";
import { tapButton } from "./support/gestures.js";
import { createPricedProduct, OIL_NAME, TEA_NAME } from "./support/orderData.js";
import {
    addLine,
    addProduct,
    enterDiscount,
    findGrandTotal,
    listSyncedOrders,
    startAtOrderEntry,
    submitOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

const startWithPrices = async unit_price => {
    const company = await createTestCompany();
    await company.adminClient.setPrice(company.priceList, company.product, unit_price);
    await createPricedProduct(company, { name: TEA_NAME, unit_price });
    return startAtOrderEntry(company);
};

const getSyncedLines = async context => {
    const [order] = await listSyncedOrders(context);
    return (await context.adminClient.getOrder(order)).lines;
};

test("rounds 3 × 350 at 7% discount to 977 on the phone and the server", async () => {
    const context = await startWithPrices(350);
    await addLine(OIL_NAME, 3);
    await enterDiscount("7");

    await submitOrder();

    expect(screen.getByText("977")).toBeOnTheScreen();
    expect(await getSyncedLines(context)).toMatchObject([{ line_total: 977 }]);
});

test.each([
    { productNames: [OIL_NAME], expectedTax: "1,513" },
    { productNames: [OIL_NAME, TEA_NAME], expectedTax: "3,025" },
])(
    "rounds 11% tax on lines of 13,750 once for the order, to $expectedTax",
    async ({ productNames, expectedTax }) => {
        await startWithPrices(13_750);

        for (const productName of productNames) {
            await addProduct(productName);
        }

        expect(screen.getByText(`Tax ${expectedTax}`)).toBeOnTheScreen();
    },
);

test("sends 2 cartons of 12 at 12,500 as qty_base 24 and 300,000", async () => {
    const context = await startAtOrderEntry();
    await tapButton(`Add 1 ctn of ${OIL_NAME}`);
    await tapButton("One ctn more");

    await submitOrder();

    expect(await getSyncedLines(context)).toMatchObject([{ qty_base: 24, line_total: 300_000 }]);
});

test.each(["2,5", "2.5"])("gives 36,563 for a discount typed %s on 3 × 12,500", async text => {
    await startAtOrderEntry();
    await addLine(OIL_NAME, 3);

    await enterDiscount(text);

    expect(await screen.findByText("36,563")).toBeOnTheScreen();
});

test("shows subtotal, discount, tax and grand total in the footer", async () => {
    await startAtOrderEntry();
    await addLine(OIL_NAME, 3);

    await enterDiscount("10");

    expect(await findGrandTotal("Rp 37,463")).toBeOnTheScreen();
    expect(screen.getByText("Subtotal 37,500")).toBeOnTheScreen();
    expect(screen.getByText("Discount 3,750")).toBeOnTheScreen();
    expect(screen.getByText("Tax 3,713")).toBeOnTheScreen();
});

describe("with a credit limit of Rp 13,875", () => {
    const startWithCreditLimit = async () => {
        const company = await createTestCompany();
        await company.adminClient.updateCustomer(company.customer, { credit_limit: 13_875 });
        await startAtOrderEntry(company);
    };

    test("does not warn at exactly the limit", async () => {
        await startWithCreditLimit();

        await addProduct();

        expect(screen.queryByText(/over the credit limit/)).not.toBeOnTheScreen();
    });

    test("warns with the amount above the limit", async () => {
        await startWithCreditLimit();

        await addLine(OIL_NAME, 3);

        expect(screen.getByText("Rp 27,750 over the credit limit")).toBeOnTheScreen();
    });

    test("still submits an order above the limit", async () => {
        await startWithCreditLimit();
        await addLine(OIL_NAME, 3);

        await submitOrder();

        expect(await screen.findByText("Synced")).toBeOnTheScreen();
    });
});
