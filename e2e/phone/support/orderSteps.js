import { act, screen, userEvent, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal } from "react-native";
import { fillField, openTab, tapButton, tapControl } from "./gestures.js";
import { OIL_NAME } from "./orderData.js";
import { createTestCompany, startActivatedPhone } from "./testPhone.jsx";

export const openCustomer = async (code = "C-0142") => {
    await openTab("Customers");
    await tapButton(new RegExp(code));
};

/** Returns `company`, by default a new one, with a `phone` that shows its customer. */
export const startAtCustomer = async (company, phoneOverrides) => {
    const testCompany = company ?? (await createTestCompany());
    const phone = await startActivatedPhone(testCompany, phoneOverrides);
    await openCustomer();
    return { ...testCompany, phone };
};

/** Like startAtCustomer, on the Visit screen. */
export const startAtVisit = async (company, phoneOverrides) => {
    const context = await startAtCustomer(company, phoneOverrides);
    await tapButton("Start visit");
    await screen.findByText(/Checked in at/);
    await context.phone.waitForSync();
    return context;
};

/** Like startAtVisit, on Order Entry with an empty order. */
export const startAtOrderEntry = async (company, phoneOverrides) => {
    const context = await startAtVisit(company, phoneOverrides);
    await tapButton("Take order");
    await screen.findByLabelText("Search products");
    return context;
};

export const addProduct = (productName = OIL_NAME) => tapButton(`Add 1 pcs of ${productName}`);

export const addLine = async (productName, baseUnitCount) => {
    await addProduct(productName);
    await fillField("Quantity in pcs", String(baseUnitCount));
};

/** Opens the line sheet of the active row. */
export const openLineSheet = () => tapButton(/^[\d.]+% off$/);

export const enterDiscount = async text => {
    await openLineSheet();
    await fillField("Discount in percent", text);
    await tapButton("Done");
};

export const submitOrder = async () => {
    await tapButton("Submit");
    await screen.findByText("Order summary");
};

/** Like startAtVisit, in airplane mode, on the summary of an order whose grand total is Rp 13,875. */
export const startAtQueuedOrder = async (company, phoneOverrides) => {
    const context = await startAtOrderEntry(company, phoneOverrides);
    await context.phone.setAirplaneMode(true);
    await addProduct();
    await submitOrder();
    return context;
};

/** Like startAtVisit, with a draft whose grand total is Rp 13,875. */
export const startAtVisitWithDraft = async (company, phoneOverrides) => {
    const context = await startAtOrderEntry(company, phoneOverrides);
    await addProduct();
    await tapButton("Back");
    await screen.findByText("Draft");
    return context;
};

export const getSheet = () => within(screen.UNSAFE_getByType(Modal));

/** Taps a button of the open sheet, whose label the screen behind it may also have. */
export const tapSheetButton = async name =>
    userEvent.press(await getSheet().findByRole("button", { name, disabled: false }));

export const chooseReason = async reason => {
    await tapControl("radio", reason);
    await tapSheetButton("End visit");
};

export const showKeyboard = () =>
    act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 260 } }));

export const hideKeyboard = () => act(() => DeviceEventEmitter.emit("keyboardDidHide"));

export const findGrandTotal = amount => screen.findByLabelText(`Grand total: ${amount}`);

/** Waits for the sync, and returns the visits that the office sees, newest first. */
export const listSyncedVisits = async ({ phone, adminClient }) => {
    await phone.waitForSync();
    return (await adminClient.get("/admin/visits")).rows;
};

export const listSyncedOrders = async ({ phone, adminClient }) => {
    await phone.waitForSync();
    return adminClient.listOrders();
};

export const cancelOrder = async () => {
    await tapButton("Cancel order");
    await tapButton("Yes, cancel it");
    await screen.findByText("Cancelled");
};
