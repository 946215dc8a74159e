import { openAsBlob } from "node:fs";
import { createCompany } from "../../testing/testCompany.js";
import { createLongTextCompany, LONG_CUSTOMER_NAME } from "../longTextCompany.js";

const SAMPLE_IMAGE_URL = new URL(
    "../../../mobile/android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png",
    import.meta.url,
);

export const captureDemoTabs = async phone => {
    await phone.activateCompany(await phone.getDemoCompany());
    await phone.page.getByText(/^[1-9]\d* of \d+ visited/).waitFor();
    await phone.captureScreen("home");

    await phone.tapButton(/Next ·/);
    await phone.captureScreen("customer-detail");
    await phone.tapButton("Back");

    await phone.openTab("Customers");
    await phone.captureScreen("customers");
    await phone.captureScreen("customers-visited", { isScrolledToEnd: true });
    await phone.page.getByLabel("Search customers").fill("apotek zaitun");
    await phone.captureScreen("customers-no-match");

    await phone.openTab("News");
    await phone.tapButton(/sachet coffee/);
    await phone.captureScreen("news-detail");
    await phone.tapButton("Back");
    await phone.captureScreen("news");

    await phone.openTab("Settings");
    await phone.captureScreen("settings");
    await phone.tapButton("Sign out");
    await phone.captureScreen("settings-sign-out");
};

export const captureAdImage = async phone => {
    const company = await createLongTextCompany(phone.serverUrl);
    const { rows: ads } = await company.adminClient.get("/admin/ads");
    const form = new FormData();
    form.set("file", await openAsBlob(SAMPLE_IMAGE_URL), "ad.png");
    await company.adminClient.put(`/admin/ads/${ads[0].id}/image`, form);
    await phone.activateCompany(company);
    await phone.captureScreen("home-ad-image");
};

export const captureEmptyTabs = async phone => {
    const company = await createCompany(phone.serverUrl);
    await company.adminClient.updateCustomer(company.customer, { active: false });
    await phone.activateCompany(company);
    await phone.captureScreen("home-empty");

    await phone.openTab("Customers");
    await phone.captureScreen("customers-empty");

    await phone.openTab("News");
    await phone.setAirplaneMode(true);
    await phone.tapButton("Sync now");
    await phone.captureScreen("news-empty-offline");
};

export const captureLongTextTabs = async phone => {
    await phone.activateCompany(await createLongTextCompany(phone.serverUrl));
    await phone.page.getByText("Route complete").waitFor();
    await phone.setAirplaneMode(true);
    await phone.captureScreen("home-long");

    await phone.openTab("Customers");
    await phone.captureScreen("customers-long");
    await phone.tapButton(new RegExp(LONG_CUSTOMER_NAME));
    await phone.captureScreen("customer-detail-long");
    await phone.captureScreen("customer-detail-long-end", { isScrolledToEnd: true });
    await phone.tapButton("Back");

    await phone.openTab("Settings");
    await phone.captureScreen("settings-long");

    await phone.openTab("News");
    await phone.captureScreen("news-long");
    await phone.tapButton(/New prices/);
    await phone.captureScreen("news-detail-long");
};
