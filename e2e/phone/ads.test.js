import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { DAY_MS, startPhoneOnFriday } from "./support/fixedDate.js";
import { openTab, tapButton, tapControl } from "./support/gestures.js";
import { createTestCompany } from "./support/testPhone.jsx";

const TITLE = "Teh Melati: new 1 L bottle";
const LINK_URL = "https://example.com/teh-melati";
const ONE_PIXEL_PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
    "base64",
);

const postAd = (adminClient, values) =>
    adminClient.post("/admin/ads", {
        title: TITLE,
        text: "Available from Monday",
        start_date: "2027-01-08",
        end_date: "2027-01-08",
        ...values,
    });

const startPhoneWithAd = async values => {
    const company = await createTestCompany();
    const ad = await postAd(company.adminClient, values);
    return { ...company, ad, phone: await startPhoneOnFriday(company) };
};

const startPhoneWithFailedImage = async () => {
    const { adminClient, ad, phone } = await startPhoneWithAd();
    const form = new FormData();
    form.set("file", new Blob([ONE_PIXEL_PNG]), "ad.png");
    await adminClient.put(`/admin/ads/${ad.id}/image`, form);
    await phone.enterForeground();
    fireEvent(screen.getByTestId("ad-image"), "error");
    return phone;
};

test.each(["Home", "Customers", "Orders", "News"])("shows a current ad on %s", async tabName => {
    await startPhoneWithAd();

    await openTab(tabName);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test("shows no ad on Order Entry", async () => {
    const { customer } = await startPhoneWithAd();

    await openTab("Customers");
    await tapButton(customer.name);
    await tapButton("Order without visit");
    await screen.findByRole("button", { name: "Submit" });

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test("opens the ad's link", async () => {
    await startPhoneWithAd({ link_url: LINK_URL });

    await tapControl("link", TITLE);

    expect(Linking.openURL).toHaveBeenCalledWith(LINK_URL);
});

test("collapses the slot before the ad's start date", async () => {
    await startPhoneWithAd({ start_date: "2027-01-09", end_date: "2027-01-09" });

    expect(screen.queryByText("Ad")).not.toBeOnTheScreen();
});

test("collapses the slot after the ad's end date, without a connection", async () => {
    const { phone } = await startPhoneWithAd();
    await phone.setAirplaneMode(true);

    await phone.advanceTime(DAY_MS);

    expect(screen.queryByText("Ad")).not.toBeOnTheScreen();
});

test("collapses the slot when the image fails to load", async () => {
    await startPhoneWithFailedImage();

    expect(screen.queryByText("Ad")).not.toBeOnTheScreen();
});

test("tries a failed image again after the next sync", async () => {
    const phone = await startPhoneWithFailedImage();

    await phone.advanceTime(15 * 60_000);

    expect(screen.getByTestId("ad-image")).toBeOnTheScreen();
});

test("shows the next ad when the salesperson returns to a screen", async () => {
    const { adminClient, phone } = await startPhoneWithAd();
    await postAd(adminClient, { title: "Kopi Susu: buy 10, get 1" });
    await phone.enterForeground();
    await screen.findByText(TITLE);

    await openTab("Settings");
    await openTab("Home");

    expect(await screen.findByText("Kopi Susu: buy 10, get 1")).toBeOnTheScreen();
});
