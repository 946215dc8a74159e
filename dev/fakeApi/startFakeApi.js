import { randomUUID } from "node:crypto";
import { handleError, handleUnknownRoute } from "@sambang/server/http/errorHandlers";
import Fastify from "fastify";
import { createFakeAuth, FAKE_CREDENTIALS } from "./fakeAuth.js";
import { createFakeFaults } from "./fakeFaults.js";
import { addDefaultRows, createFakeMasterData } from "./fakeMasterData.js";
import { createFakePush } from "./fakePush.js";

const registerSignedInRoutes = async (app, { auth, masterData, config }) => {
    const { receiveOrder, receiveVisit } = createFakePush(masterData, auth.salesperson);
    app.addHook("preHandler", async request => auth.authenticateRequest(request.headers));

    app.post("/auth/sign-out", async () => {
        auth.revokeTokens();
        return {};
    });
    app.get("/config", async () => ({ ...config, data_version: masterData.getDataVersion() }));
    app.get("/sync", async request => masterData.pullPage(request.query));
    app.get("/customer-history", async () => ({ orders: [], last_visits: [] }));
    app.post("/orders", async request => receiveOrder(request.body));
    app.post("/visits", async request => receiveVisit(request.body));
};

/**
 * Serves the phone's routes from memory, on a free loopback port. `requests` lists what has arrived,
 * and `config` is the changeable part of `GET /config`.
 */
export const startFakeApi = async () => {
    const auth = createFakeAuth();
    const masterData = createFakeMasterData();
    const faults = createFakeFaults();
    const config = { min_version: "1.0.0", currency: "IDR", data_epoch: randomUUID() };
    const requests = [];

    const app = Fastify({ forceCloseConnections: true });
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(handleUnknownRoute);
    app.addHook("preValidation", async ({ routeOptions, query, body }, reply) => {
        const request = { path: routeOptions.url, query, body };
        requests.push(request);
        await faults.applyActiveFault(request, reply);
    });
    app.post("/auth/activate", async request => auth.activatePhone(request.body));
    app.post("/auth/refresh", async request => auth.refreshSession(request.body));
    app.register(registerSignedInRoutes, { auth, masterData, config });

    return {
        ...addDefaultRows(masterData, auth.salesperson),
        ...auth.controls,
        ...faults.controls,
        url: await app.listen({ host: "127.0.0.1", port: 0 }),
        credentials: FAKE_CREDENTIALS,
        saveRow: masterData.saveRow,
        config,
        requests,
        stop: () => app.close(),
    };
};
