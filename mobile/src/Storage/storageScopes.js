import { createJsonStorage } from "./jsonStorage.js";

const SALESPEOPLE_PREFIX = "salespeople/";

export const createDeviceStorage = asyncStorage => createJsonStorage(asyncStorage, "device/");

export const createSalespersonStorage = (asyncStorage, salespersonId) =>
    createJsonStorage(asyncStorage, `${SALESPEOPLE_PREFIX}${salespersonId}/`);

/** Returns the id of every salesperson who has data on this phone. */
export const listStoredSalespersonIds = async asyncStorage => {
    const keys = await createJsonStorage(asyncStorage, SALESPEOPLE_PREFIX).listKeys();
    return [...new Set(keys.map(key => key.split("/")[0]))];
};
