import { WRONG_PIN } from "../../logins.js";
import { createCompany } from "../../testing/testCompany.js";

export const captureActivation = async phone => {
    await phone.page.getByLabel("Activation PIN").waitFor();
    await phone.captureScreen("activation");

    await phone.tapButton("Activate");
    await phone.captureScreen("activation-incomplete");

    await phone.submitActivation(await phone.getDemoCompany(), WRONG_PIN);
    await phone.page.getByText("Wrong code or PIN").waitFor();
    await phone.captureScreen("activation-wrong-pin");
};

export const captureFirstSync = async phone => {
    const heldRequest = new Promise(resolve => phone.page.route(/entity=price_items/, resolve));
    await phone.submitActivation(await phone.getDemoCompany());
    const request = await heldRequest;
    await phone.captureScreen("first-sync");

    await request.abort();
    await phone.page.getByText("No connection").waitFor();
    await phone.captureScreen("first-sync-failed");
};

export const captureUpdateRequired = async phone => {
    await phone.page.route("**/api/config", async route => {
        const response = await route.fetch();
        await route.fulfill({ json: { ...(await response.json()), min_version: "9.0.0" } });
    });
    await phone.submitActivation(await createCompany(phone.serverUrl));
    await phone.page.getByText("Update required").waitFor();
    await phone.captureScreen("update-required");
};

export const captureStartFailure = async phone => {
    await phone.page.addInitScript(() => delete window.indexedDB);
    await phone.page.reload();
    await phone.page.getByText("Could not open your data").waitFor();
    await phone.captureScreen("start-failure");
};

export const captureLaunch = async phone => {
    // The app stays on this screen, because the request to open its storage never completes.
    await phone.page.addInitScript(() => (indexedDB.open = () => ({})));
    await phone.page.reload();
    await phone.page.getByRole("progressbar").waitFor();
    await phone.captureScreen("launch");
};

export const captureRenderFailure = async phone => {
    await phone.activateCompany(await createCompany(phone.serverUrl));
    // The Customers screen calls this while it renders a query with an accent.
    await phone.page.evaluate(() => delete String.prototype.normalize);
    await phone.openTab("Customers");
    await phone.page.getByLabel("Search customers").fill("é");
    await phone.page.getByText("Something went wrong").waitFor();
    await phone.captureScreen("render-failure");
};
