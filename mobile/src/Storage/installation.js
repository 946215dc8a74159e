const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "format-version";
const DEVICE_ID_KEY = "device-id";

/** Checks the storage format and returns the device id, which the first start creates. */
export const openInstallation = async (asyncStorage, generateId) => {
    const stored = await asyncStorage.getMany([FORMAT_VERSION_KEY, DEVICE_ID_KEY]);
    const formatVersion = Number(stored[FORMAT_VERSION_KEY]);
    if (formatVersion > FORMAT_VERSION) {
        throw new Error(
            `Cannot open storage: format version is ${formatVersion}, expected at most ${FORMAT_VERSION}`,
        );
    }
    if (stored[DEVICE_ID_KEY]) {
        return stored[DEVICE_ID_KEY];
    }
    const deviceId = generateId();
    await asyncStorage.setMany({
        [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
        [DEVICE_ID_KEY]: deviceId,
    });
    return deviceId;
};
