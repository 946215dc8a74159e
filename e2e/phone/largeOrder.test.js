import { screen, waitFor } from "@testing-library/react-native";
import { countRenderRoots } from "./support/countRenders.js";
import { fillField, openTab, tapButton } from "./support/gestures.js";
import { createNumberedProducts, postPastOrders } from "./support/orderData.js";
import { addProduct, openCustomer } from "./support/orderSteps.js";
import { createTestCompany, startActivatedPhone } from "./support/testPhone.jsx";

/** Repeats an order of 200 lines, above the Home, Orders, Customers, Customer Detail and Visit screens. */
const startAtFullOrder = async () => {
    const company = await createTestCompany();
    const products = await createNumberedProducts(company, 200);
    await postPastOrders(
        company,
        products.map(product => ({ product })),
    );
    const phone = await startActivatedPhone(company);
    await phone.setAirplaneMode(true);
    await openTab("Orders");
    await openCustomer();
    await tapButton("Start visit");
    await tapButton("Repeat last");
    await screen.findByText("In order 200");
    return phone;
};

test("renders only one row and the footer for a quantity tap in a 200-line order", async () => {
    const { orderStore } = (await startAtFullOrder()).getAccount();
    await tapButton("Product 002");

    const renderCounts = await countRenderRoots(async () => {
        await tapButton("One pcs more");
        await waitFor(() =>
            expect(orderStore.listRecords()).toMatchObject([{ subtotal: 201_000 }]),
        );
    });

    expect(renderCounts).toEqual({ ProductCard: 1, OrderFooter: 1 });
});

test("refuses a 201st line", async () => {
    await startAtFullOrder();
    await fillField("Search products", "minyak");

    await addProduct();

    expect(
        screen.getByText("An order holds at most 200 products. Submit it and start another."),
    ).toBeOnTheScreen();
    expect(screen.getByText("In order 200")).toBeOnTheScreen();
});
