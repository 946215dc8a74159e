import { ADMIN_SESSION_SECONDS } from "./adminSessionQueries.js";

const COOKIE_NAME = "sambang_session";

// "auto" sets Secure when the request, or a trusted proxy's X-Forwarded-Proto, is HTTPS.
const COOKIE_OPTIONS = { path: "/", httpOnly: true, sameSite: "lax", secure: "auto" };

export const readSessionCookie = request => request.cookies[COOKIE_NAME] ?? "";

export const setSessionCookie = (reply, token) =>
    reply.setCookie(COOKIE_NAME, token, { ...COOKIE_OPTIONS, maxAge: ADMIN_SESSION_SECONDS });

export const clearSessionCookie = reply => reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
