import { createManualNetworkStatus } from "@sambang/dev/standIns/deviceEvents";
import { createNetworkAdapter, createNetworkError } from "@sambang/dev/standIns/networkAdapter";
import { screen } from "@testing-library/react-native";
import { tapButton } from "./support/gestures.js";
import { postPastOrders } from "./support/orderData.js";
import {
    cancelOrder,
    listSyncedOrders,
    startAtCustomer,
    startAtQueuedOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

const startAtRejectedOrder = async () => {
    const context = await startAtQueuedOrder();
    await context.adminClient.updateProduct(context.product, { active: false });
    await context.phone.setAirplaneMode(false);
    return context;
};

/** Like startAtQueuedOrder, but the office has the order: only its response was lost. */
const startAtOrderWithLostResponse = async () => {
    const networkStatus = createManualNetworkStatus();
    const sendRequest = createNetworkAdapter(networkStatus);
    let hasLostResponse = false;
    const httpAdapter = async config => {
        const response = await sendRequest(config);
        if (config.url === "/orders" && !hasLostResponse) {
            hasLostResponse = true;
            throw createNetworkError(config);
        }
        return response;
    };
    const context = await startAtQueuedOrder(await createTestCompany(), {
        networkStatus,
        httpAdapter,
    });
    await context.phone.setAirplaneMode(false);
    await context.phone.setAirplaneMode(true);
    return context;
};

test("tells the office about a queued order that was cancelled", async () => {
    const { phone, adminClient } = await startAtQueuedOrder();

    await cancelOrder();
    await phone.setAirplaneMode(false);

    expect(await adminClient.listOrders()).toMatchObject([{ status: "cancelled" }]);
});

test("offers neither edit nor cancel for a synced order", async () => {
    const { phone } = await startAtQueuedOrder();

    await phone.setAirplaneMode(false);

    expect(
        screen.queryByRole("button", { name: /Edit order|Cancel order|Discard/ }),
    ).not.toBeOnTheScreen();
});

test("says to call the office when the order syncs while the cancel sheet is open", async () => {
    const { phone } = await startAtQueuedOrder();
    await tapButton("Cancel order");
    await phone.setAirplaneMode(false);

    await tapButton("Yes, cancel it");

    expect(
        await screen.findByText("The office already has this order. Call them to cancel it."),
    ).toBeOnTheScreen();
});

test("shows Synced and says to call the office when a cancellation comes too late", async () => {
    const { phone } = await startAtOrderWithLostResponse();
    await cancelOrder();

    await phone.setAirplaneMode(false);

    expect(screen.getByText("Synced")).toBeOnTheScreen();
    expect(screen.getByText("Call the office to cancel it.")).toBeOnTheScreen();
});

test("shows the office's reason for a voided order", async () => {
    const { phone, adminClient } = await startAtQueuedOrder();
    await phone.setAirplaneMode(false);
    const [order] = await adminClient.listOrders();

    await adminClient.voidOrder(order, "Entered twice");
    await phone.enterForeground();

    expect(screen.getByText("Voided")).toBeOnTheScreen();
    expect(screen.getByText("Entered twice")).toBeOnTheScreen();
});

test("marks the line that caused a rejection", async () => {
    await startAtRejectedOrder();

    expect(await screen.findByText("No longer sold")).toBeOnTheScreen();
});

test("cancels a rejected order that is discarded", async () => {
    const context = await startAtRejectedOrder();

    await tapButton("Discard");
    await tapButton("Discard order");

    expect(await listSyncedOrders(context)).toMatchObject([{ status: "cancelled" }]);
});

test("shows another salesperson's order from the customer's history", async () => {
    const company = await createTestCompany();
    await postPastOrders(company, [{ product: company.product, qty_base: 15, discount_pct: 10 }]);
    await startAtCustomer(company);

    await tapButton(/^SP-/);

    expect(await screen.findByText("Another salesperson took this order.")).toBeOnTheScreen();
    expect(screen.getByText("15 pcs (1 ctn + 3) × 12,500 · 10% off")).toBeOnTheScreen();
});
