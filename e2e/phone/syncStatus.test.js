import { screen } from "@testing-library/react-native";
import { createFailingNetwork } from "./support/failingNetwork.js";
import { startPhoneOnFriday } from "./support/fixedDate.js";
import { openTab, pullDownList, tapButton } from "./support/gestures.js";
import { queueOrder, saveOpenVisit } from "./support/phoneRecords.js";
import { createTestCompany, startActivatedPhone } from "./support/testPhone.jsx";

const MINUTE_MS = 60_000;

const regainNetwork = async phone => {
    await phone.setAirplaneMode(true);
    await phone.setAirplaneMode(false);
};

const tapSyncNow = async () => {
    await openTab("Settings");
    await tapButton("Sync now");
};

const startPhoneWithPendingItems = async () => {
    const company = await createTestCompany();
    const phone = await startActivatedPhone(company);
    await queueOrder(phone, company);
    await saveOpenVisit(phone, company.customer);
    return phone;
};

test.each([
    ["after 15 minutes", phone => phone.advanceTime(15 * MINUTE_MS)],
    ["when the app enters the foreground", phone => phone.enterForeground()],
    ["when the network returns", regainNetwork],
    ["on Sync now", tapSyncNow],
    ["when a list is pulled down", pullDownList],
])("syncs %s", async (description, triggerSync) => {
    const company = await createTestCompany();
    const phone = await startActivatedPhone(company);
    await company.adminClient.createCustomer({ price_list_id: company.priceList.id });

    await triggerSync(phone);
    await openTab("Home");

    expect(await screen.findByLabelText("Customers: 2")).toBeOnTheScreen();
});

test.each(["Home", "Customers", "Orders", "News", "Settings"])(
    "shows the Offline chip with the pending count on %s",
    async tabName => {
        await startPhoneWithPendingItems();

        await openTab(tabName);

        expect(await screen.findByText("Offline · 2 pending")).toBeOnTheScreen();
    },
);

test("removes the Offline chip when the network returns", async () => {
    const phone = await startPhoneWithPendingItems();

    await phone.setAirplaneMode(false);

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test("shows the Offline chip when the phone has signal and the server does not answer", async () => {
    const network = createFailingNetwork();
    const phone = await startActivatedPhone(await createTestCompany(), {
        httpAdapter: network.httpAdapter,
    });

    network.shouldDrop = () => true;
    await phone.enterForeground();

    expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("says why Sync now failed", async () => {
    await startPhoneWithPendingItems();

    await tapSyncNow();

    expect(
        await screen.findByText("No connection. Try again when you have signal."),
    ).toBeOnTheScreen();
});

test("lists what is waiting to sync in Settings", async () => {
    await startPhoneWithPendingItems();

    await openTab("Settings");

    expect(await screen.findByLabelText("Waiting to sync: 1 order, 1 visit")).toBeOnTheScreen();
});

test("shows the time of the last sync in Settings", async () => {
    const phone = await startPhoneOnFriday(await createTestCompany());
    await phone.advanceTime(7 * MINUTE_MS);

    await tapSyncNow();

    expect(await screen.findByLabelText("Last sync: Today, 10:07")).toBeOnTheScreen();
});

test("shows the salesperson, app version and bound device ID in Settings", async () => {
    const company = await createTestCompany();
    await startActivatedPhone(company, { appVersion: "1.4.2" });
    const { rows: salespeople } = await company.adminClient.get("/admin/salespeople");

    await openTab("Settings");

    expect(await screen.findByText("S01 · Demo Distribusi")).toBeOnTheScreen();
    expect(screen.getByLabelText("App version: 1.4.2")).toBeOnTheScreen();
    expect(screen.getByText(salespeople[0].device_id)).toBeOnTheScreen();
});
