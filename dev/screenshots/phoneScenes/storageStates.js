/** Runs in the page. A read of a key that contains `keyPart` never completes. */
const blockReads = keyPart => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
        return key.includes(keyPart) ? {} : get.call(this, key);
    };
};

/** Runs in the page. A read of a key that contains `keyPart` finds nothing. */
const hideKeys = keyPart => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
        return get.call(this, key.includes(keyPart) ? "missing" : key);
    };
};

const openCustomerWithOrders = async phone => {
    await phone.activateCompany(await phone.getDemoCompany());
    await phone.tapButton(/Next ·/);
    await phone.page.getByText(/^SP-/).first().waitFor();
};

export const captureLoadingStates = async phone => {
    await openCustomerWithOrders(phone);
    await phone.page.evaluate(blockReads, "/orders/");
    await phone.tapButton(/SP-/);
    await phone.captureScreen("summary-loading");

    await phone.tapButton("Back");
    await phone.tapButton("Order without visit");
    await phone.captureScreen("order-entry-loading");

    await phone.page.addInitScript(blockReads, "/history/");
    await phone.page.reload();
    await phone.openTab("Orders");
    await phone.captureScreen("orders-loading");
};

export const captureMissingOrder = async phone => {
    await openCustomerWithOrders(phone);
    await phone.page.evaluate(hideKeys, "/orders/");
    await phone.tapButton(/SP-/);
    await phone.page.getByText("no longer on this phone").waitFor();
    await phone.captureScreen("summary-missing");
};
