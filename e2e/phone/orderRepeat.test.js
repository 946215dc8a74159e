import { fireEvent, screen } from "@testing-library/react-native";
import { tapButton } from "./support/gestures.js";
import {
    createNumberedProducts,
    createTea,
    postPastOrders,
    TEA_NAME,
} from "./support/orderData.js";
import {
    cancelOrder,
    getSheet,
    listSyncedVisits,
    startAtQueuedOrder,
    startAtVisit,
    submitOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

test("repeats the last order at today's price, without its discount", async () => {
    const company = await createTestCompany();
    const { product } = company;
    await postPastOrders(
        company,
        [{ product, qty_base: 9 }],
        [{ product, qty_base: 3, unit_price: 11_000, discount_pct: 10 }],
    );
    await startAtVisit(company);

    await tapButton("Repeat last");

    expect(await screen.findByText("3 pcs × Rp 12,500")).toBeOnTheScreen();
});

test("names a product that it left out", async () => {
    const company = await createTestCompany();
    const tea = await createTea(company);
    await postPastOrders(company, [{ product: company.product }, { product: tea }]);
    await company.adminClient.updateProduct(tea, { active: false });
    await startAtVisit(company);

    await tapButton("Repeat last");

    expect(await screen.findByRole("alert", { name: /^1 product left out/ })).toHaveTextContent(
        TEA_NAME,
        { exact: false },
    );
});

test("lists every product that it left out in a sheet, when there are many", async () => {
    const company = await createTestCompany();
    const products = await createNumberedProducts(company, 4);
    await postPastOrders(
        company,
        products.map(product => ({ product })),
    );
    for (const product of products) {
        await company.adminClient.setPrice(company.priceList, product, null);
    }
    await startAtVisit(company);
    await tapButton("Repeat last");

    await tapButton(/^4 products left out/);

    expect(getSheet().getAllByText(/^Product \d+$/)).toHaveLength(4);
});

test("cannot repeat for a customer without orders", async () => {
    await startAtVisit();

    await screen.findByText("No order to repeat yet");

    expect(screen.getByRole("button", { name: "Repeat last" })).toBeDisabled();
});

test("creates one draft on a double tap", async () => {
    const company = await createTestCompany();
    await postPastOrders(company, [{ product: company.product }]);
    await startAtVisit(company);
    const repeatButton = await screen.findByRole("button", {
        name: "Repeat last",
        disabled: false,
    });

    fireEvent.press(repeatButton);
    fireEvent.press(repeatButton);
    await screen.findByText("In order 1");
    await tapButton("Back");

    expect(await screen.findAllByText("Draft")).toHaveLength(1);
});

test("copies a cancelled order to a new order of the open visit", async () => {
    const context = await startAtQueuedOrder();
    await cancelOrder();

    await tapButton("Copy to a new order");
    await submitOrder();
    await context.phone.setAirplaneMode(false);

    const [visit] = await listSyncedVisits(context);
    expect(visit.orders.map(order => order.status).sort()).toEqual(["cancelled", "synced"]);
});
