import { formatMoney } from "@sambang/domain/formats";
import { screen } from "@testing-library/react-native";
import { DAY_MS, startPhoneOnFriday } from "./support/fixedDate.js";
import { tapButton } from "./support/gestures.js";
import {
    queueOrder,
    saveDraft,
    saveOpenVisit,
    saveVisitWithoutOrder,
} from "./support/phoneRecords.js";
import { startPhoneWithRoute } from "./support/routeCompany.js";

const ONE_ORDER_LABEL = `Orders today: ${formatMoney(41_625)}, 1 order`;
const NO_ORDERS_LABEL = "Orders today: Rp 0, 0 orders";

const startPhoneWithSyncedOrder = async () => {
    const { company, phone } = await startPhoneWithRoute();
    await queueOrder(phone, company);
    await phone.setAirplaneMode(false);
    return { company, phone };
};

const startPhoneWithRejectedOrder = async () => {
    const { company, phone } = await startPhoneWithRoute();
    await queueOrder(phone, company);
    await company.adminClient.updateProduct(company.product, { active: false });
    await phone.setAirplaneMode(false);
};

test("shows the date, a greeting and the last sync time", async () => {
    await startPhoneWithRoute();

    expect(screen.getByText("Friday, 8 January")).toBeOnTheScreen();
    expect(screen.getByText("Good morning, Sales 01")).toBeOnTheScreen();
    expect(screen.getByText("Last sync: Today, 10:00")).toBeOnTheScreen();
});

test("counts a queued order in today's value and as waiting to sync", async () => {
    const { company, phone } = await startPhoneWithRoute();

    await queueOrder(phone, company);

    expect(screen.getByLabelText(ONE_ORDER_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText("Waiting to sync: 1")).toBeOnTheScreen();
});

test("leaves a voided order out of today's value", async () => {
    const { company, phone } = await startPhoneWithSyncedOrder();
    const [order] = await company.adminClient.listOrders();

    await company.adminClient.voidOrder(order, "Duplicate");
    await phone.enterForeground();

    expect(screen.getByLabelText(NO_ORDERS_LABEL)).toBeOnTheScreen();
});

test("counts the orders that the salesperson took today on a previous phone", async () => {
    const { company } = await startPhoneWithSyncedOrder();
    await company.adminClient.resetDevice(company.salesperson);

    await startPhoneOnFriday(company);

    expect(screen.getByLabelText(ONE_ORDER_LABEL)).toBeOnTheScreen();
});

test("moves the route on to the next customer after a visit", async () => {
    const { company, phone } = await startPhoneWithRoute();

    await saveVisitWithoutOrder(phone, company.customer);

    expect(screen.getByLabelText("Visits today: 1")).toBeOnTheScreen();
    expect(screen.getByText("1 of 2 visited")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Next/ })).toHaveTextContent(/Warung Berkah/);
});

test("starts the next day's figures and route at midnight", async () => {
    const { phone } = await startPhoneWithSyncedOrder();

    await phone.advanceTime(DAY_MS);

    expect(screen.getByText("Saturday, 9 January")).toBeOnTheScreen();
    expect(screen.getByLabelText(NO_ORDERS_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Next/ })).toHaveTextContent(/Kafé Mawar/);
});

test("says so on a day without a route", async () => {
    const { phone } = await startPhoneWithRoute();

    await phone.advanceTime(2 * DAY_MS);

    expect(screen.getByText("No route today")).toBeOnTheScreen();
});

test("resumes the open visit", async () => {
    const { company, phone } = await startPhoneWithRoute();
    await saveOpenVisit(phone, company.customer);
    await screen.findByText("Visit open since 10:00");

    await tapButton("Resume");

    expect(await screen.findByRole("button", { name: "End visit" })).toBeOnTheScreen();
});

test("leads from a notice to the rejected order", async () => {
    await startPhoneWithRejectedOrder();

    await tapButton("1 rejected order");

    expect(await screen.findByRole("button", { name: "Edit order" })).toBeOnTheScreen();
});

test("counts rejected orders on the Orders tab", async () => {
    await startPhoneWithRejectedOrder();

    expect(screen.getByRole("tab", { name: "Orders, 1 rejected" })).toBeOnTheScreen();
});

test("shows a draft as a reminder, not as an order", async () => {
    const { company, phone } = await startPhoneWithRoute();

    await saveDraft(phone, company);

    expect(screen.getByRole("button", { name: "1 draft not submitted" })).toBeOnTheScreen();
    expect(screen.getByLabelText(NO_ORDERS_LABEL)).toBeOnTheScreen();
});

test("reports a stored order that cannot be read", async () => {
    const { company, phone } = await startPhoneWithRoute();
    await queueOrder(phone, company);
    const [order] = phone.getAccount().orderStore.listRecords();
    const { values } = phone.dependencies.storage;
    const orderKey = [...values.keys()].find(key => key.endsWith(order.id));

    values.set(orderKey, "{ truncated");
    await phone.launchApp();

    expect(await screen.findByText("1 order cannot be read on this phone")).toBeOnTheScreen();
});
