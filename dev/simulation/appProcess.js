import { setImmediate } from "node:timers/promises";
import { createServices } from "@sambang/mobile/src/createServices.js";
import { createNetworkError } from "../standIns/networkAdapter.js";

export class InjectedFaultError extends Error {}

/**
 * One run of the app, from its launch until a kill. The code of a killed process keeps running, but
 * reaches neither storage nor the network.
 */
export const createAppProcess = (dependencies, { network, faultInjector }) => {
    const { storage, networkStatus } = dependencies;
    let isKilled = false;

    const killProcess = () => {
        isKilled = true;
        services.stopSync();
    };

    const injectWriteFault = write => async argument => {
        // A write is asynchronous on a phone, so responses and other steps can run before it.
        await setImmediate();
        if (isKilled) {
            throw new InjectedFaultError("Cannot write: the app process was killed");
        }
        const fault = faultInjector.takeStorageFault();
        if (fault === "none" || fault === "killAfterWrite") {
            await write(argument);
        }
        if (fault === "killBeforeWrite" || fault === "killAfterWrite") {
            killProcess();
        }
        if (fault !== "none") {
            throw new InjectedFaultError(`Storage fault ${fault}`);
        }
    };

    const services = createServices({
        ...dependencies,
        storage: {
            ...storage,
            setMany: injectWriteFault(storage.setMany),
            removeMany: injectWriteFault(storage.removeMany),
        },
        httpAdapter: async config => {
            if (isKilled || !networkStatus.isConnected()) {
                throw createNetworkError(config);
            }
            return network.sendRequest(config);
        },
    });

    return { services, killProcess, isKilled: () => isKilled };
};
