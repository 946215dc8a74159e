import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { tapButton } from "./support/gestures.js";
import { createNumberedProducts, postPastOrders } from "./support/orderData.js";
import { listSyncedVisits } from "./support/orderSteps.js";
import { createTestCompany, startActivatedPhone, waitForHome } from "./support/testPhone.jsx";

/** Starts at Home, with a customer on today's route whose last order had 6 each of 10 products. */
const startAtHomeWithHistory = async () => {
    const company = await createTestCompany();
    const clock = createManualClock();
    const products = await createNumberedProducts(company, 10);
    await postPastOrders(
        company,
        products.map(product => ({ product, qty_base: 6 })),
    );
    await company.adminClient.updateCustomer(company.customer, { visit_day: clock.now().getDay() });
    return { ...company, products, phone: await startActivatedPhone(company, { clock }) };
};

const tapButtons = async names => {
    for (const name of names) {
        await tapButton(name);
    }
};

const EXPECTED_VISIT = { outcome: "ordered", orders: [{ status: "synced", grand_total: 66_600 }] };

test("takes 5 taps from Home to an ended visit for a repeat order", async () => {
    const context = await startAtHomeWithHistory();

    await tapButtons([/Next ·/, "Start visit", "Repeat last", "Submit", "End visit"]);

    await waitForHome();
    expect(await listSyncedVisits(context)).toMatchObject([EXPECTED_VISIT]);
});

test("takes 15 taps from Home to an ended visit for ten usual products", async () => {
    const context = await startAtHomeWithHistory();
    const addButtonNames = context.products.map(product => `Add 6 pcs of ${product.name}`);
    const buttonNames = [
        /Next ·/,
        "Start visit",
        "Take order",
        ...addButtonNames,
        "Submit",
        "End visit",
    ];

    await tapButtons(buttonNames);

    await waitForHome();
    expect(buttonNames).toHaveLength(15);
    expect(await listSyncedVisits(context)).toMatchObject([EXPECTED_VISIT]);
});
