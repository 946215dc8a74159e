import { randomUUID } from "node:crypto";
import { DEMO_PIN } from "../logins.js";
import { createHttpClient } from "./httpClient.js";

/** Returns a client of the phone API that sends the tokens in `session`. It runs no app code. */
export const createPhoneClient = (serverUrl, session) => {
    const { session_token, refresh_token, device_id } = session;
    const http = createHttpClient(serverUrl, {
        authorization: `Bearer ${session_token}`,
        "x-device-id": device_id,
    });
    return {
        ...http,
        session,
        postOrder: order => http.post("/orders", order),
        postVisit: visit => http.post("/visits", visit),
        pullEntity: (entity, query) => http.get("/sync", { entity, ...query }),
        refreshSession: () => http.post("/auth/refresh", { refresh_token, device_id }),
    };
};

/** Activates `salesperson` on a new device. `overrides` replaces fields of the request. */
export const activatePhoneClient = async (adminClient, salesperson, overrides) => {
    const credentials = {
        distributor_code: adminClient.distributor.code,
        salesperson_code: salesperson.code,
        pin: DEMO_PIN,
        device_id: randomUUID(),
        ...overrides,
    };
    const activation = await createHttpClient(adminClient.serverUrl).post(
        "/auth/activate",
        credentials,
    );
    return createPhoneClient(adminClient.serverUrl, {
        ...activation,
        device_id: credentials.device_id,
    });
};
