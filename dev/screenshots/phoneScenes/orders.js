import { buildOrder } from "../../testing/builders.js";
import { activatePhoneClient } from "../../testing/phoneClient.js";
import { createCompany } from "../../testing/testCompany.js";
import { createLongTextCompany } from "../longTextCompany.js";

const DAY_MS = 24 * 60 * 60_000;

const openFirstCustomer = async phone => {
    await phone.openTab("Customers");
    await phone.tapButton(/C-0142/);
};

const waitForText = (phone, text) =>
    phone.page.getByText(text).filter({ visible: true }).first().waitFor();

export const captureDemoVisit = async phone => {
    await phone.activateCompany(await phone.getDemoCompany());
    await waitForText(phone, /^[1-9]\d* of \d+ visited/);
    await phone.tapButton(/Next ·/);
    await phone.tapButton("Start visit");
    await phone.captureScreen("visit");

    await phone.tapButton("No order");
    await phone.page.getByRole("radio", { name: "Stock sufficient" }).click();
    await phone.captureScreen("visit-reason");
    await phone.page.keyboard.press("Escape");

    await phone.tapButton("Take order");
    await phone.tapButton(/^Add /);
    await phone.tapButton(/^Add /);
    await phone.tapButton(/0% off/);
    await phone.tapButton("10%");
    await phone.captureScreen("order-line-sheet");
    await phone.tapButton("Done");
    await phone.captureScreen("order-entry");

    await phone.page.getByLabel("Search products").fill("goreng");
    await phone.captureScreen("order-entry-search");
    await phone.tapButton(/^Add 1 pcs/);
    await phone.tapButton("One pcs less");
    await phone.captureScreen("order-entry-zero");
    await phone.page.getByLabel("Search products").fill("payung");
    await phone.captureScreen("order-entry-no-match");

    await phone.tapButton("In order 2");
    await phone.tapButton(/10% off/);
    await phone.tapButton(/10% off/);
    await phone.tapButton("Remove");
    await phone.captureScreen("order-entry-undo");

    await phone.tapButton("Back");
    await phone.captureScreen("visit-draft");
    await phone.tapButton("End visit");
    await phone.captureScreen("visit-draft-prompt");
    await phone.page.keyboard.press("Escape");

    await phone.tapButton("Continue order");
    await phone.tapButton("Submit");
    await waitForText(phone, "The office has this order.");
    await phone.captureScreen("summary-synced");
    await phone.tapButton("End visit");

    await phone.openTab("Orders");
    await phone.captureScreen("orders");
    await phone.tapButton("Filter by date");
    await phone.captureScreen("orders-date-picker");
    await phone.tapButton("Today");
    await phone.tapButton("Draft");
    await phone.captureScreen("orders-no-match");
};

export const captureRejectedOrder = async phone => {
    const company = await createCompany(phone.serverUrl);
    const { adminClient, priceList, product, customer } = company;
    const tea = await adminClient.createProduct({ name: "Teh Melati 350 ml", base_unit: "btl" });
    await adminClient.createProduct({ sku: "KC-520", name: "Kecap Manis 520 ml" });
    await adminClient.setPrice(priceList, tea, 3200);
    await adminClient.updateCustomer(customer, { credit_limit: 150_000 });
    await phone.activateCompany(company);
    await phone.openTab("Orders");
    await phone.captureScreen("orders-empty");

    await phone.setAirplaneMode(true);
    await openFirstCustomer(phone);
    await phone.tapButton("Start visit");
    await phone.captureScreen("visit-first");
    await phone.tapButton("Take order");
    await phone.tapButton(/^Add 1 btl/);
    await phone.tapButton(/^Add 1 ctn/);
    await phone.captureScreen("order-entry-over-limit");
    await phone.tapButton("Submit");
    await phone.captureScreen("summary-queued");

    await adminClient.updateProduct(tea, { active: false });
    await adminClient.setPrice(priceList, product, 13_000);
    await phone.setAirplaneMode(false);
    await waitForText(phone, /^No longer sold/);
    await phone.captureScreen("summary-rejected");
    await phone.tapButton("Edit order");
    await phone.captureScreen("order-entry-changed");
    await phone.tapButton("Discard this order");
    await phone.captureScreen("order-discard");
};

export const captureCancelledOrder = async phone => {
    const company = await createCompany(phone.serverUrl);
    await phone.activateCompany(company);
    await phone.page.route("**/api/orders", route => route.fetch().then(() => route.abort()));
    await openFirstCustomer(phone);
    await phone.tapButton("Order without visit");
    await phone.tapButton(/^Add 1 ctn/);
    await phone.tapButton("Back");
    await phone.tapButton(/Draft not submitted/);
    await phone.captureScreen("summary-draft");

    await phone.tapButton("Edit order");
    await phone.tapButton("Submit");
    await phone.tapButton("Cancel order");
    await phone.captureScreen("summary-cancel-prompt");
    await phone.setAirplaneMode(true);
    await phone.tapButton("Yes, cancel it");
    await phone.captureScreen("summary-cancelled");

    await phone.page.unrouteAll();
    await phone.setAirplaneMode(false);
    await waitForText(phone, "Call the office to cancel it.");
    await phone.captureScreen("summary-cancel-refused");

    await phone.setAirplaneMode(true);
    const [order] = await company.adminClient.listOrders();
    await company.adminClient.voidOrder(order, "The customer cancelled by phone");
    await phone.setAirplaneMode(false);
    await waitForText(phone, "The office voided this order.");
    await phone.captureScreen("summary-voided");
};

export const captureOtherSalespersonOrder = async phone => {
    const company = await createCompany(phone.serverUrl);
    const { adminClient, customer, product } = company;
    const otherPhone = await activatePhoneClient(
        adminClient,
        await adminClient.createSalesperson(),
    );
    await otherPhone.postOrder(buildOrder({ customer, product }));
    await phone.activateCompany(company);
    await openFirstCustomer(phone);
    await phone.tapButton(/SP-/);
    await phone.captureScreen("summary-other-salesperson");
};

export const captureFullStorage = async phone => {
    await phone.activateCompany(await createCompany(phone.serverUrl));
    await openFirstCustomer(phone);
    await phone.tapButton("Order without visit");
    await waitForText(phone, "Grand total");
    await phone.page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException("Storage quota exceeded", "QuotaExceededError");
        };
    });
    await phone.tapButton(/^Add 1 ctn/);
    await phone.tapButton("Submit");
    await phone.captureScreen("order-entry-storage-full");
    await phone.tapButton("Back");
    await phone.captureScreen("order-entry-unsaved-prompt");
};

export const captureOpenVisitPrompts = async phone => {
    await phone.activateCompany(await createCompany(phone.serverUrl));
    await openFirstCustomer(phone);
    await phone.tapButton("Start visit");
    await waitForText(phone, "Checked in at");
    await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
    await phone.page.reload();
    await waitForText(phone, "A visit is still open");
    await phone.captureScreen("visit-overnight-prompt");

    await phone.tapButton("Not now");
    await openFirstCustomer(phone);
    await phone.tapButton("Start visit");
    await phone.captureScreen("visit-second-prompt");
};

export const captureLongTextOrder = async phone => {
    await phone.activateCompany(await createLongTextCompany(phone.serverUrl));
    await waitForText(phone, "Route complete");
    await phone.setAirplaneMode(true);
    await openFirstCustomer(phone);
    await phone.tapButton("Start visit");
    await phone.captureScreen("visit-long");
    await phone.tapButton("Take order");
    await phone.captureScreen("order-entry-long-usual");
    await phone.tapButton(/^Add /);
    await phone.captureScreen("order-entry-long");
    await phone.tapButton(/0% off/);
    await phone.page.getByLabel("Discount in percent").fill("150");
    await phone.captureScreen("order-line-sheet-invalid");
    await phone.page.getByLabel("Discount in percent").fill("2,5");
    await phone.captureScreen("order-line-sheet-long");
    await phone.tapButton("Done");
    await phone.tapButton("Submit");
    await phone.captureScreen("summary-long");
    await phone.captureScreen("summary-long-end", { isScrolledToEnd: true });
    await phone.tapButton("End visit");
    await phone.openTab("Orders");
    await phone.captureScreen("orders-long");
};
