import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { countRenderRoots } from "./support/countRenders.js";
import { DAY_MS } from "./support/fixedDate.js";
import { fillField, openTab, pressBackInSheet, tapButton } from "./support/gestures.js";
import {
    cancelOrder,
    chooseReason,
    listSyncedVisits,
    openCustomer,
    startAtQueuedOrder,
    startAtVisit,
    startAtVisitWithDraft,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

const MINUTE_MS = 60_000;
const CHECK_IN_TIME = "2027-01-08T10:36";

const startAtTimedVisit = async () =>
    startAtVisit(await createTestCompany(), { clock: createManualClock(CHECK_IN_TIME) });

test("shows the check-in time and the duration", async () => {
    const { phone } = await startAtTimedVisit();

    await phone.advanceTime(66 * MINUTE_MS);

    expect(screen.getByText("Checked in at 10:36")).toBeOnTheScreen();
    expect(screen.getByText("1 h 6 min")).toBeOnTheScreen();
});

test("resumes the open visit from its customer", async () => {
    const context = await startAtVisit();
    await tapButton("Back");

    await tapButton("Visit");

    expect(await screen.findByText(/Checked in at/)).toBeOnTheScreen();
    expect(await listSyncedVisits(context)).toHaveLength(1);
});

test("sends the reason and the note of a visit with no order", async () => {
    const context = await startAtVisit();
    await fillField("Note", "Back on Monday");

    await tapButton("No order");
    await chooseReason("Owner absent");

    expect(await listSyncedVisits(context)).toMatchObject([
        { no_order_reason: "Owner absent", note: "Back on Monday" },
    ]);
});

test("stays on the visit when Android's Back button closes the reason sheet", async () => {
    await startAtVisit();
    await tapButton("No order");

    pressBackInSheet();

    expect(screen.queryByText("Why no order?")).not.toBeOnTheScreen();
    expect(screen.getByText(/Checked in at/)).toBeOnTheScreen();
});

test("needs a reason when its only order was cancelled", async () => {
    await startAtQueuedOrder();
    await cancelOrder();

    await tapButton("End visit");

    expect(await screen.findByText("Why no order?")).toBeOnTheScreen();
});

test("takes no new order for a customer that was deactivated during the visit", async () => {
    const { phone, adminClient, customer } = await startAtVisit();

    await adminClient.updateCustomer(customer, { active: false });
    await phone.enterForeground();

    expect(screen.getByRole("button", { name: "Take order" })).toBeDisabled();
});

describe("the note", () => {
    const startWithUnsavedNote = async () => {
        const context = await startAtVisit();
        context.phone.dependencies.storage.isFull = true;
        await fillField("Note", "Back on Monday");
        await screen.findByText(/^Could not save on this phone/);
        return context;
    };

    test("survives a killed app", async () => {
        const { phone } = await startAtVisit();
        await userEvent.type(screen.getByLabelText("Note"), "Wants a rack", { skipBlur: true });

        await phone.launchApp();
        await tapButton("Resume");

        expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Wants a rack");
    });

    test("does not render the covered screens at each keystroke", async () => {
        const { visitStore } = (await startAtVisit()).phone.getAccount();

        const renderCounts = await countRenderRoots(async () => {
            await fillField("Note", "W");
            await waitFor(() => expect(visitStore.listRecords()).toMatchObject([{ note: "W" }]));
        });

        expect(renderCounts).toHaveProperty("VisitScreen");
        expect(renderCounts).not.toHaveProperty("CustomersScreen");
        expect(renderCounts).not.toHaveProperty("RouteSection");
    });

    test("is saved again before the visit ends, after storage was full", async () => {
        const context = await startWithUnsavedNote();

        context.phone.dependencies.storage.isFull = false;
        await tapButton("No order");
        await chooseReason("Closed");

        expect(await listSyncedVisits(context)).toMatchObject([{ note: "Back on Monday" }]);
    });

    test("is not lost on Back without a question", async () => {
        await startWithUnsavedNote();

        await tapButton("Back");

        expect(await screen.findByText("Your note is not saved")).toBeOnTheScreen();
    });
});

describe("ending a visit with a draft", () => {
    const startAtDraftPrompt = async () => {
        const context = await startAtVisitWithDraft();
        await tapButton("End visit");
        return context;
    };

    test("Submit sends the order and needs no reason", async () => {
        const context = await startAtDraftPrompt();

        await tapButton("Submit");

        await screen.findByText("Visit ended");
        expect(await listSyncedVisits(context)).toMatchObject([
            { outcome: "ordered", orders: [{ status: "synced" }] },
        ]);
    });

    test("Keep leaves the draft under Orders", async () => {
        await startAtDraftPrompt();

        await tapButton("Keep");
        await chooseReason("Other");
        await openTab("Orders");

        expect(await screen.findByText("Draft 1")).toBeOnTheScreen();
    });

    test("Discard deletes the draft", async () => {
        await startAtDraftPrompt();

        await tapButton("Discard");
        await tapButton("Yes, discard the draft");
        await chooseReason("Other");
        await openTab("Orders");

        expect(await screen.findByText("No orders yet")).toBeOnTheScreen();
    });
});

describe("starting a second visit", () => {
    const startAtSecondVisitPrompt = async () => {
        const company = await createTestCompany();
        await company.adminClient.createCustomer({
            code: "C-0087",
            price_list_id: company.priceList.id,
        });
        const context = await startAtVisit(company);
        await context.phone.advanceTime(MINUTE_MS);
        await tapButton("Back");
        await tapButton("Back");
        await openCustomer("C-0087");
        await tapButton("Start visit");
        return context;
    };

    test("ends the first visit when the salesperson agrees", async () => {
        const context = await startAtSecondVisitPrompt();

        await tapButton("End it and start");
        await chooseReason("Closed");

        await screen.findByText(/Checked in at/);
        expect(await listSyncedVisits(context)).toMatchObject([
            { customer_code: "C-0087", outcome: "open" },
            { customer_code: "C-0142", outcome: "no_order" },
        ]);
    });

    test("changes nothing when the salesperson declines", async () => {
        const context = await startAtSecondVisitPrompt();

        await tapButton("Not now");

        expect(await listSyncedVisits(context)).toMatchObject([
            { customer_code: "C-0142", outcome: "open" },
        ]);
    });
});

describe("a visit left open overnight", () => {
    /** The visit's last activity is a note at 10:41. */
    const startAtOvernightPrompt = async () => {
        const context = await startAtTimedVisit();
        await context.phone.advanceTime(5 * MINUTE_MS);
        await userEvent.type(screen.getByLabelText("Note"), "Busy");
        await context.phone.advanceTime(DAY_MS);
        await context.phone.launchApp();
        return context;
    };

    test("ends at the time of its last activity", async () => {
        const context = await startAtOvernightPrompt();

        await tapButton("End that visit");
        await chooseReason("Other");

        expect(await listSyncedVisits(context)).toMatchObject([
            { check_out_at: new Date("2027-01-08T10:41").toISOString() },
        ]);
    });

    test("is ended before a new visit to the same customer", async () => {
        await startAtOvernightPrompt();
        await tapButton("Not now");
        await openCustomer();

        await tapButton("Start visit");

        expect(await screen.findByText("End your open visit first?")).toBeOnTheScreen();
    });
});
