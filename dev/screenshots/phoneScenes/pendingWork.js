import { createCompany } from "../../testing/testCompany.js";
import { createLongTextCompany, LONG_CUSTOMER_NAME } from "../longTextCompany.js";

/** From Customer Detail, queues a repeat order offline, and restarts with the visit still open. */
const queueRepeatOrder = async phone => {
    await phone.page.getByText(/^SP-/).first().waitFor();
    await phone.setAirplaneMode(true);
    await phone.tapButton("Start visit");
    await phone.tapButton(/^Repeat last/);
    await phone.tapButton("Submit");
    await phone.page.getByText("Order summary").waitFor();
    await phone.page.reload();
    await phone.page.getByText(/^Visit open since/).waitFor();
};

export const captureQueuedWork = async phone => {
    const company = await phone.getDemoCompany();
    await phone.activateCompany(company);
    await phone.tapButton(/Next ·/);
    await queueRepeatOrder(phone);
    await phone.captureScreen("home-offline-open-visit");

    await phone.openTab("Customers");
    await phone.captureScreen("customers-offline");

    await phone.openTab("Settings");
    await phone.tapButton("Sign out");
    await phone.captureScreen("settings-sign-out-refused", { isScrolledToEnd: true });

    await company.adminClient.resetDevice(company.salesperson);
    await phone.setAirplaneMode(false);
    await phone.page.getByText("1 unsent order").waitFor();
    await phone.captureScreen("activation-forced-sign-out");
};

export const captureRejectedNotices = async phone => {
    const company = await createLongTextCompany(phone.serverUrl);
    await phone.activateCompany(company);
    await phone.openTab("Customers");
    await phone.tapButton(new RegExp(LONG_CUSTOMER_NAME));
    await queueRepeatOrder(phone);
    await company.adminClient.updateProduct(company.product, { active: false });
    await phone.setAirplaneMode(false);
    await phone.page.getByText("1 rejected order").waitFor();
    await phone.captureScreen("home-rejected");

    await phone.openTab("Customers");
    await phone.tapButton(new RegExp(LONG_CUSTOMER_NAME));
    await phone.captureScreen("customer-detail-rejected");
};

export const captureCustomerWithoutOrders = async phone => {
    const company = await createCompany(phone.serverUrl);
    await phone.activateCompany(company);
    await phone.captureScreen("home-no-route");

    await phone.openTab("Customers");
    await phone.tapButton("Today's route 0");
    await phone.captureScreen("customers-no-route");

    await phone.tapButton("Show all customers");
    await phone.tapButton(new RegExp(company.customer.name));
    await phone.setAirplaneMode(true);
    await phone.captureScreen("customer-detail-no-orders");

    await company.adminClient.updateCustomer(company.customer, { active: false });
    await phone.setAirplaneMode(false);
    await phone.page.getByText("no longer on your list").waitFor();
    await phone.captureScreen("customer-detail-removed");
};
