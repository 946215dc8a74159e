import helmet from "helmet";

const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
        directives: {
            fontSrc: ["'self'", "data:"],
            // blob: is the preview of an ad image before its upload.
            imgSrc: ["'self'", "data:", "blob:"],
            styleSrc: ["'self'", "'unsafe-inline'"],
            // This directive would break the console on an office network without HTTPS.
            upgradeInsecureRequests: null,
        },
    },
});

/** An onRequest hook. A route that serves a cacheable file overrides Cache-Control. */
export const setResponseHeaders = (request, reply, done) => {
    reply.header("cache-control", "no-store");
    setSecurityHeaders(request.raw, reply.raw, done);
};
