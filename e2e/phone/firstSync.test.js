import { screen } from "@testing-library/react-native";
import { createFailingNetwork } from "./support/failingNetwork.js";
import { tapButton } from "./support/gestures.js";
import {
    createTestCompany,
    createTestPhone,
    submitActivation,
    waitForHome,
} from "./support/testPhone.jsx";

const failFirstSyncAtPrices = async () => {
    const network = createFailingNetwork(({ params }) => params?.entity === "price_items");
    const phone = createTestPhone({ httpAdapter: network.httpAdapter });
    await phone.launchApp();
    await submitActivation(await createTestCompany());
    await screen.findByText("No connection");
    return { phone, network };
};

const getProgressPercent = name => screen.getByRole("progressbar", { name }).props["aria-valuenow"];

test("shows the progress of customers, products, prices and news", async () => {
    await failFirstSyncAtPrices();

    expect(["Customers", "Products", "Prices", "News"].map(getProgressPercent)).toEqual([
        100, 100, 0, 0,
    ]);
});

test("leads to Home after Retry", async () => {
    const { network } = await failFirstSyncAtPrices();

    network.shouldDrop = () => false;
    await tapButton("Retry");

    expect(await waitForHome()).toBeOnTheScreen();
});

test("returns to an unfinished First Sync after a restart", async () => {
    const { phone } = await failFirstSyncAtPrices();

    await phone.launchApp();

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("lets the salesperson leave a failed First Sync", async () => {
    await failFirstSyncAtPrices();

    await tapButton("Sign out");

    expect(await screen.findByRole("button", { name: "Activate" })).toBeOnTheScreen();
});
