import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { registerAdminApi } from "./adminApi.js";
import { registerPublicAdImageRoutes } from "./ads/adImageRoutes.js";
import { createSignInLimiter } from "./auth/rateLimits.js";
import { MAX_BODY_BYTES } from "./http/bodyLimits.js";
import { registerConsolePages } from "./http/consolePages.js";
import { handleError, handleMalformedHttp, handleUnknownRoute } from "./http/errorHandlers.js";
import { registerHealthRoutes } from "./http/healthRoutes.js";
import { setResponseHeaders } from "./http/responseHeaders.js";
import { registerPhoneApi } from "./phoneApi.js";

const REQUEST_TIMEOUT_MS = 5 * 60_000;

export const buildApp = async ({ database, settings }) => {
    const app = Fastify({
        // A PostgreSQL error's `detail` repeats the values of the failing row.
        logger: { level: settings.logLevel, redact: ["err.detail"] },
        trustProxy: settings.trustedProxies,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: handleError,
        clientErrorHandler: handleMalformedHttp,
    });
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(handleUnknownRoute);
    app.addHook("onRequest", setResponseHeaders);

    await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
    await app.register(rateLimit, { global: false });

    app.decorate("database", database);
    app.decorate("settings", settings);
    app.decorate("limitFailedSignIns", createSignInLimiter(app));

    app.register(registerHealthRoutes);
    app.register(registerPhoneApi);
    app.register(registerAdminApi, { prefix: "/admin" });
    app.register(registerPublicAdImageRoutes);
    app.register(registerConsolePages);
    return app;
};
