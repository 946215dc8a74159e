import { getDefaultNormalizer, screen } from "@testing-library/react-native";
import { fillField, tapButton } from "./support/gestures.js";
import { listRowTexts } from "./support/listRows.js";
import {
    createNoodles,
    createTea,
    NOODLES_NAME,
    OIL_NAME,
    postPastOrders,
    TEA_NAME,
} from "./support/orderData.js";
import {
    addLine,
    addProduct,
    findGrandTotal,
    hideKeyboard,
    openLineSheet,
    showKeyboard,
    startAtOrderEntry,
    submitOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

const PRODUCT_NAME_PATTERN = new RegExp(`^(${OIL_NAME}|${TEA_NAME}|${NOODLES_NAME})$`);

const listProductNames = () => listRowTexts(PRODUCT_NAME_PATTERN).map(getDefaultNormalizer());

const enterQuery = query => fillField("Search products", query);

const createCompanyWithProducts = async () => {
    const company = await createTestCompany();
    return { ...company, tea: await createTea(company), noodles: await createNoodles(company) };
};

const startWithProducts = async () => startAtOrderEntry(await createCompanyWithProducts());

afterEach(hideKeyboard);

test.each([
    ["85 GORÉNG", NOODLES_NAME],
    ["mg-1000", OIL_NAME],
])("finds %s whichever chip is selected", async (query, expectedName) => {
    await startWithProducts();
    await tapButton("Beverages");

    await enterQuery(query);

    expect(listProductNames()).toEqual([expectedName]);
});

test("lists the customer's usual products first among the results", async () => {
    const company = await createCompanyWithProducts();
    await postPastOrders(company, [{ product: company.product }]);
    await startAtOrderEntry(company);

    await enterQuery("goreng");

    expect(listProductNames()).toEqual([OIL_NAME, NOODLES_NAME]);
});

test("says when no product matches", async () => {
    await startAtOrderEntry();

    await enterQuery("payung");

    expect(screen.getByText("No product matches “payung”")).toBeOnTheScreen();
});

test("lists one category under its chip", async () => {
    await startWithProducts();

    await tapButton("Beverages");

    expect(listProductNames()).toEqual([TEA_NAME]);
});

test("does not offer a product without a price", async () => {
    const company = await createTestCompany();
    await company.adminClient.setPrice(company.priceList, company.product, null);

    await startAtOrderEntry(company);

    expect(screen.getByText("MG-1000 · No price for this customer")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Add / })).not.toBeOnTheScreen();
});

test("selects the query after a product is added", async () => {
    await startAtOrderEntry();
    await enterQuery("minyak");

    await addProduct();

    expect(screen.getByLabelText("Search products")).toHaveProp("selection", { start: 0, end: 6 });
});

test("releases the selection at the next keystroke", async () => {
    await startAtOrderEntry();
    await enterQuery("minyak");
    await addProduct();

    await enterQuery("t");

    expect(screen.getByLabelText("Search products").props.selection).toBeUndefined();
});

test("shrinks the footer to the total and Submit while the keyboard is open", async () => {
    await startAtOrderEntry();
    await addProduct();

    await showKeyboard();

    expect(screen.queryByText(/^Subtotal/)).not.toBeOnTheScreen();
    expect(await findGrandTotal("Rp 13,875")).toBeOnTheScreen();
});

test("shows steppers only on the active row", async () => {
    await startWithProducts();

    await addLine(OIL_NAME, 3);
    await addProduct(TEA_NAME);

    expect(screen.getByLabelText("Quantity in pcs")).toHaveDisplayValue("1");
});

test("changes the existing line of a product that is found again", async () => {
    await startAtOrderEntry();
    await addProduct();

    await enterQuery("minyak");
    await tapButton(OIL_NAME);
    await tapButton("One pcs more");

    expect(screen.getByText(/^2 pcs ×/)).toBeOnTheScreen();
    expect(screen.getByText("In order 1")).toBeOnTheScreen();
});

describe("In order", () => {
    const ENTERED_NAMES = [TEA_NAME, NOODLES_NAME, OIL_NAME];

    beforeEach(async () => {
        await startWithProducts();
        for (const productName of ENTERED_NAMES) {
            await addProduct(productName);
        }
        await tapButton("In order 3");
    });

    const removeNoodles = async () => {
        await tapButton(NOODLES_NAME);
        await openLineSheet();
        await tapButton("Remove");
    };

    test("keeps the order of entry", () => {
        expect(listProductNames()).toEqual(ENTERED_NAMES);
    });

    test("drops a removed line", async () => {
        await removeNoodles();

        expect(listProductNames()).toEqual([TEA_NAME, OIL_NAME]);
    });

    test("puts a removed line back at its index on Undo", async () => {
        await removeNoodles();

        await tapButton("Undo");

        expect(listProductNames()).toEqual(ENTERED_NAMES);
    });

    test("keeps the active row in position when its stepper reaches zero", async () => {
        await tapButton(NOODLES_NAME);

        await tapButton("One pcs less");

        expect(screen.getByText("In order 2")).toBeOnTheScreen();
        expect(listProductNames()).toEqual(ENTERED_NAMES);
    });

    test("withdraws Undo when the order is submitted", async () => {
        await removeNoodles();

        await submitOrder();

        expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
    });
});

describe("Usual", () => {
    test("lists the products of the last 5 orders, most frequent first", async () => {
        const company = await createCompanyWithProducts();
        const [oil, tea, noodles] = [company.product, company.tea, company.noodles].map(
            product => ({ product }),
        );
        await postPastOrders(company, [noodles], [tea], [tea], [tea], [tea], [oil]);

        await startAtOrderEntry(company);

        expect(listProductNames()).toEqual([TEA_NAME, OIL_NAME]);
    });

    test("adds the last quantity in one tap", async () => {
        const company = await createTestCompany();
        const { product } = company;
        await postPastOrders(company, [{ product, qty_base: 2 }], [{ product, qty_base: 15 }]);
        await startAtOrderEntry(company);

        await tapButton(`Add 1 ctn + 3 pcs of ${OIL_NAME}`);

        expect(screen.getByText(/^15 pcs ×/)).toBeOnTheScreen();
    });
});
