import { fireEvent, screen } from "@testing-library/react-native";
import { DAY_MS, startPhoneOnFriday } from "./support/fixedDate.js";
import { openTab, tapButton } from "./support/gestures.js";
import { listRowTexts } from "./support/listRows.js";
import { queueOrder, saveDraft } from "./support/phoneRecords.js";
import { createTestCompany, startActivatedPhone } from "./support/testPhone.jsx";

const listOrderNumbers = () => listRowTexts(/^SP-/).map(details => details.split(" · ")[0]);

/** Shows Orders on Saturday, with Friday's synced order, then a queued order and a draft. */
const startAtOrders = async () => {
    const company = await createTestCompany();
    const phone = await startPhoneOnFriday(company);
    await queueOrder(phone, company);
    await phone.advanceTime(DAY_MS);
    await phone.setAirplaneMode(false);
    await queueOrder(phone, company);
    await saveDraft(phone, company);
    await openTab("Orders");
    return { ...company, phone };
};

const filterByFriday = async () => {
    await tapButton("Filter by date");
    fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, new Date("2027-01-08T00:00"));
};

test("shows the empty state without orders", async () => {
    await startActivatedPhone(await createTestCompany());

    await openTab("Orders");

    expect(await screen.findByText("No orders yet")).toBeOnTheScreen();
});

test("lists orders newest first", async () => {
    await startAtOrders();

    expect(listOrderNumbers()).toEqual(["SP-20270109-002", "SP-20270109-001", "SP-20270108-001"]);
});

test("totals each day without its drafts", async () => {
    await startAtOrders();

    expect(screen.getByLabelText("Today total: Rp 41,625")).toBeOnTheScreen();
    expect(screen.getByLabelText("Yesterday total: Rp 41,625")).toBeOnTheScreen();
});

test("leaves a voided order out of its day's total", async () => {
    const { phone, adminClient } = await startAtOrders();
    const [fridayOrder] = await adminClient.listOrders();

    await adminClient.voidOrder(fridayOrder, "Entered twice");
    await phone.setAirplaneMode(false);

    expect(screen.getByText("Voided")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Yesterday total/)).not.toBeOnTheScreen();
});

test("filters by status", async () => {
    await startAtOrders();

    await tapButton("Queued 1");

    expect(listOrderNumbers()).toEqual(["SP-20270109-001"]);
});

test("filters by date", async () => {
    await startAtOrders();

    await filterByFriday();

    expect(listOrderNumbers()).toEqual(["SP-20270108-001"]);
});

test("offers to clear filters that match nothing", async () => {
    await startAtOrders();
    await tapButton("Draft 1");
    await filterByFriday();

    await tapButton("Show all orders");

    expect(listOrderNumbers()).toHaveLength(3);
});

test("opens the summary of an earlier day's order", async () => {
    await startAtOrders();

    await tapButton(/^SP-20270108-001/);

    expect(await screen.findByText("Reference S01-SP-20270108-001")).toBeOnTheScreen();
});

test("reports an order that cannot be read", async () => {
    const { phone } = await startAtOrders();
    const { values } = phone.dependencies.storage;
    const [order] = phone.getAccount().orderStore.listRecords();
    values.set(
        [...values.keys()].find(key => key.endsWith(order.id)),
        "{",
    );

    await phone.launchApp();
    await openTab("Orders");

    expect(await screen.findByText("1 order cannot be read on this phone")).toBeOnTheScreen();
});
