import { DEMO_PIN } from "@sambang/dev/logins";
import { createPhoneDependencies } from "@sambang/dev/standIns/phoneDependencies";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { App } from "@sambang/mobile/src/App.jsx";
import { createServices } from "@sambang/mobile/src/createServices.js";
import { act, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { fillField, tapButton } from "./gestures.js";

export const SERVER_URL = process.env.TEST_SERVER_URL;
export const UPGRADED_SERVER_URL = process.env.TEST_UPGRADED_SERVER_URL;

const SCREEN_METRICS = {
    frame: { x: 0, y: 0, width: 360, height: 640 },
    insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

const NATIVE_VIEWS = {
    DatePicker: pickerProps => <View testID="date-picker" {...pickerProps} />,
    Gradient: View,
};

// Testing Library has one screen, so one app runs at a time.
let runningApp = null;

/** Unmounts the running app, and waits for its last sync to end. */
export const closeApp = async () => {
    const app = runningApp;
    runningApp = null;
    app?.view.unmount();
    await app?.services.appStore.getState().account?.sync.waitUntilIdle();
};

/**
 * Returns a phone with the app installed and not yet open. `overrides` replace its `dependencies`,
 * the stand-ins for storage, network status, app state and clock.
 */
export const createTestPhone = overrides => {
    const dependencies = createPhoneDependencies(SERVER_URL, overrides);
    let services;

    /** Runs `action`, and waits until any sync has ended and the screen shows its result. */
    const runAndSettle = action =>
        act(async () => {
            const { account } = services.appStore.getState();
            action?.();
            await account?.sync.waitUntilIdle();
        });

    return {
        dependencies,
        getServices: () => services,
        getAccount: () => services.appStore.getState().account,

        /** Opens or restarts the app on this phone's storage. `changes` override dependencies. */
        launchApp: async changes => {
            await closeApp();
            services = createServices({ ...dependencies, ...changes });
            const view = render(
                <App
                    services={services}
                    nativeViews={NATIVE_VIEWS}
                    initialMetrics={SCREEN_METRICS}
                />,
            );
            runningApp = { services, view };
        },

        waitForSync: () => runAndSettle(),
        setAirplaneMode: isOn => runAndSettle(() => dependencies.networkStatus.setConnected(!isOn)),
        enterForeground: () => runAndSettle(dependencies.appState.enterForeground),
        advanceTime: durationMs => runAndSettle(() => dependencies.clock.advanceTime(durationMs)),
    };
};

export const createTestCompany = registration => createCompany(SERVER_URL, registration);

export const fillActivationForm = async ({ adminClient, salesperson }, pin = DEMO_PIN) => {
    await fillField("Distributor code", adminClient.distributor.code);
    await fillField("Salesperson code", salesperson.code);
    await fillField("Activation PIN", pin);
};

export const submitActivation = async (company, pin) => {
    await fillActivationForm(company, pin);
    await tapButton("Activate");
};

export const waitForHome = () => screen.findByText("Orders today");

/** Activates `company.salesperson` on a new phone, and returns the phone, synced and at Home. */
export const startActivatedPhone = async (company, overrides) => {
    const phone = createTestPhone(overrides);
    await phone.launchApp();
    await submitActivation(company);
    await waitForHome();
    await phone.waitForSync();
    return phone;
};
