import { WRONG_PIN } from "@sambang/dev/logins";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFailingNetwork } from "./support/failingNetwork.js";
import { fillField, tapButton } from "./support/gestures.js";
import {
    createTestCompany,
    createTestPhone,
    fillActivationForm,
    startActivatedPhone,
    submitActivation,
    waitForHome,
} from "./support/testPhone.jsx";

const openFreshInstall = async overrides => {
    const phone = createTestPhone(overrides);
    await phone.launchApp();
    await screen.findByRole("button", { name: "Activate" });
    return phone;
};

test("Acceptance check 1: activation runs First Sync, and Home shows the customer count", async () => {
    const company = await createTestCompany();
    await company.adminClient.createCustomer({ price_list_id: company.priceList.id });
    await openFreshInstall();

    await submitActivation(company);

    expect(await screen.findByLabelText("Customers: 2")).toBeOnTheScreen();
});

test("Acceptance check 2: a wrong PIN is refused and nothing is stored", async () => {
    const company = await createTestCompany();
    const { storage } = (await openFreshInstall()).dependencies;
    const expectedValues = new Map(storage.values);

    await submitActivation(company, WRONG_PIN);

    expect(await screen.findByText("Wrong code or PIN")).toBeOnTheScreen();
    expect(storage.values).toEqual(expectedValues);
});

test("Acceptance check 3: a second device is refused until the admin resets the binding", async () => {
    const company = await createTestCompany();
    await activatePhoneClient(company.adminClient, company.salesperson);
    await openFreshInstall();

    await submitActivation(company);
    await screen.findByText(
        "Salesperson already bound to another device – ask your admin to reset",
    );
    await company.adminClient.resetDevice(company.salesperson);
    await tapButton("Activate");

    expect(await waitForHome()).toBeOnTheScreen();
});

test("says No connection in airplane mode, and keeps what was typed", async () => {
    const company = await createTestCompany();
    const phone = await openFreshInstall();
    await phone.setAirplaneMode(true);

    await submitActivation(company);

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Salesperson code")).toHaveDisplayValue("S01");
});

test("sends one request for a double tap on Activate", async () => {
    const network = createFailingNetwork(jest.fn(() => false));
    await openFreshInstall({ httpAdapter: network.httpAdapter });
    await fillActivationForm(await createTestCompany());
    const button = screen.getByRole("button", { name: "Activate" });

    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await waitForHome();

    const requestedUrls = network.shouldDrop.mock.calls.map(([config]) => config.url);
    expect(requestedUrls.filter(url => url === "/auth/activate")).toHaveLength(1);
});

test("shows an error at each incomplete field", async () => {
    await openFreshInstall();

    await fillField("Activation PIN", "48");
    await tapButton("Activate");

    expect(await screen.findByText("Distributor code is required")).toBeOnTheScreen();
    expect(screen.getByText("Salesperson code is required")).toBeOnTheScreen();
    expect(screen.getByText("PIN must be 6 digits")).toBeOnTheScreen();
});

test("starts the PIN again when its field is focused", async () => {
    await openFreshInstall();
    await fillField("Activation PIN", WRONG_PIN);

    fireEvent(screen.getByLabelText("Activation PIN"), "focus");

    expect(screen.getByLabelText("Activation PIN")).toHaveDisplayValue("");
});

test("keeps only the first six digits of a pasted PIN", async () => {
    await openFreshInstall();

    await fillField("Activation PIN", "PIN: 123 456 7");

    expect(screen.getByLabelText("Activation PIN")).toHaveDisplayValue("123456");
});

test("says so when the session cannot be stored", async () => {
    const company = await createTestCompany();
    const phone = await openFreshInstall();
    phone.dependencies.storage.isFull = true;

    await submitActivation(company);

    expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
});

test("opens at Home after a restart without a connection", async () => {
    const phone = await startActivatedPhone(await createTestCompany());
    await phone.setAirplaneMode(true);

    await phone.launchApp();

    expect(await screen.findByLabelText("Customers: 1")).toBeOnTheScreen();
});

test("offers another try when storage cannot be opened", async () => {
    const phone = createTestPhone();
    phone.dependencies.storage.isFull = true;
    await phone.launchApp();
    await screen.findByText("Could not open your data");

    phone.dependencies.storage.isFull = false;
    await tapButton("Try again");

    expect(await screen.findByRole("button", { name: "Activate" })).toBeOnTheScreen();
});

test("asks for no PIN in a build without a server address", async () => {
    const phone = await openFreshInstall();

    await phone.launchApp({ serverUrl: null });
    await act(phone.getServices().startApp);

    expect(screen.getByText("No server address")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Activation PIN")).not.toBeOnTheScreen();
});
