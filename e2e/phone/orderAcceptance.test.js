import { screen } from "@testing-library/react-native";
import { fillField, tapButton } from "./support/gestures.js";
import { createTea, OIL_NAME, TEA_NAME } from "./support/orderData.js";
import {
    addLine,
    addProduct,
    chooseReason,
    enterDiscount,
    findGrandTotal,
    getSheet,
    listSyncedVisits,
    startAtOrderEntry,
    startAtVisit,
    submitOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

const queueDiscountedOrder = async () => {
    const context = await startAtOrderEntry();
    await context.phone.setAirplaneMode(true);
    await addLine(OIL_NAME, 3);
    await enterDiscount("10");
    await submitOrder();
    return context;
};

test("Acceptance check 4: an offline order is Queued with line total 33,750 and grand total 37,463", async () => {
    await queueDiscountedOrder();

    expect(screen.getByText("Queued")).toBeOnTheScreen();
    expect(screen.getByText("33,750")).toBeOnTheScreen();
    expect(await findGrandTotal("Rp 37,463")).toBeOnTheScreen();
});

test("Acceptance check 5: a queued order becomes Synced and reaches the console on reconnecting", async () => {
    const { phone, adminClient } = await queueDiscountedOrder();

    await phone.setAirplaneMode(false);

    expect(screen.getByText("Synced")).toBeOnTheScreen();
    expect(await adminClient.listOrders()).toMatchObject([
        { status: "synced", grand_total: 37_463 },
    ]);
});

test("Acceptance check 6: 2 cartons of 12 show as 24 base units", async () => {
    await startAtOrderEntry();

    await tapButton(`Add 1 ctn of ${OIL_NAME}`);
    await fillField("Quantity in ctn", "2");

    expect(screen.getByText(/^24 pcs × Rp 12,500/)).toBeOnTheScreen();
});

test("Acceptance check 7: a rejected order reaches Synced after its deactivated line is removed", async () => {
    const company = await createTestCompany();
    const tea = await createTea(company);
    const { phone, adminClient } = await startAtOrderEntry(company);
    await phone.setAirplaneMode(true);
    await addProduct(OIL_NAME);
    await addProduct(TEA_NAME);
    await submitOrder();

    await adminClient.updateProduct(tea, { active: false });
    await phone.setAirplaneMode(false);

    expect(screen.getByText("Rejected")).toBeOnTheScreen();
    expect(screen.getByText(`${TEA_NAME} is no longer sold.`)).toBeOnTheScreen();

    await tapButton("Edit order");
    await tapButton(`Remove ${TEA_NAME}`);
    await submitOrder();

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
    expect(await adminClient.listOrders()).toMatchObject([{ status: "synced", line_count: 1 }]);
});

test("Acceptance check 8: a visit without an order cannot end until a reason is chosen", async () => {
    const context = await startAtVisit();

    await tapButton("End visit");

    expect(await screen.findByText("Why no order?")).toBeOnTheScreen();
    expect(getSheet().getByRole("button", { name: "End visit" })).toBeDisabled();

    await chooseReason("Stock sufficient");

    expect(await listSyncedVisits(context)).toMatchObject([
        { outcome: "no_order", no_order_reason: "Stock sufficient" },
    ]);
});
