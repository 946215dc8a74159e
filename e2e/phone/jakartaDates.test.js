/** @jest-environment ./support/jakartaEnvironment.cjs */
import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { screen } from "@testing-library/react-native";
import { DAY_MS } from "./support/fixedDate.js";
import { openTab, tapButton } from "./support/gestures.js";
import { startAtQueuedOrder } from "./support/orderSteps.js";
import { createTestCompany, startActivatedPhone } from "./support/testPhone.jsx";

// Sunday evening in UTC, and 06:30 on Monday 11 January in Jakarta.
const createEarlyMorningClock = () => createManualClock("2027-01-10T23:30Z");
const MONDAY = 1;

test("numbers an order by the local date", async () => {
    await startAtQueuedOrder(await createTestCompany(), { clock: createEarlyMorningClock() });

    expect(screen.getByText("SP-20270111-001 · Today, 06:30")).toBeOnTheScreen();
});

test("follows the route of the local weekday", async () => {
    const company = await createTestCompany();
    await company.adminClient.updateCustomer(company.customer, { visit_day: MONDAY });

    await startActivatedPhone(company, { clock: createEarlyMorningClock() });

    expect(screen.getByText(company.customer.name)).toBeOnTheScreen();
});

test("lists an order under the local date", async () => {
    const { phone } = await startAtQueuedOrder(await createTestCompany(), {
        clock: createEarlyMorningClock(),
    });
    await tapButton("End visit");
    await phone.advanceTime(2 * DAY_MS);

    await openTab("Orders");

    expect(await screen.findByRole("heading", { name: "11 Jan" })).toBeOnTheScreen();
});
