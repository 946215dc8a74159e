import { STORE_URL } from "@sambang/mobile/src/Config/deployment.js";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { tapButton } from "./support/gestures.js";
import {
    createTestCompany,
    startActivatedPhone,
    UPGRADED_SERVER_URL,
    waitForHome,
} from "./support/testPhone.jsx";

/** Activates version 1.9.0, and opens it again after the server has begun to require 1.10.0. */
const openOutdatedApp = async () => {
    const phone = await startActivatedPhone(await createTestCompany(), { appVersion: "1.9.0" });
    await phone.launchApp({ serverUrl: UPGRADED_SERVER_URL });
    await screen.findByText("Update required");
    return phone;
};

test("Acceptance check 10: Update Required blocks everything except the store button", async () => {
    await openOutdatedApp();

    expect(screen.getByText("Installed 1.9.0 · Required 1.10.0")).toBeOnTheScreen();
    expect(screen.getByRole("button")).toHaveAccessibleName("Open the store");
    expect(screen.queryAllByRole("tab")).toHaveLength(0);
});

test("opens the store listing", async () => {
    await openOutdatedApp();

    await tapButton("Open the store");

    expect(Linking.openURL).toHaveBeenCalledWith(STORE_URL);
});

test("says what to do when the store cannot be opened", async () => {
    await openOutdatedApp();
    Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));

    await tapButton("Open the store");

    expect(await screen.findByText(/^Could not open the store/)).toBeOnTheScreen();
});

test("still blocks after a restart without a connection", async () => {
    const phone = await openOutdatedApp();
    await phone.setAirplaneMode(true);

    await phone.launchApp();

    expect(await screen.findByText("Update required")).toBeOnTheScreen();
});

test("opens at Home once the required version is installed", async () => {
    const phone = await openOutdatedApp();

    await phone.launchApp({ serverUrl: UPGRADED_SERVER_URL, appVersion: "1.10.0" });

    expect(await waitForHome()).toBeOnTheScreen();
});
