import { ApiError, createFieldError, ErrorCode } from "@sambang/domain/errors";
import { lockAdminByEmail, updatePasswordHash } from "../accounts/adminQueries.js";
import { createAdminSession, deleteAllAdminSessions } from "./adminSessionQueries.js";
import { buildAdminLoginName, clearLoginFailures, runLoginAttempt } from "./loginLockout.js";
import { hashSecret, verifySecret } from "./secrets.js";

/** Returns the result of `work(transaction, admin)`, or null when `password` is wrong. */
const runWithPassword = (database, { email, password }, work) =>
    runLoginAttempt(database, buildAdminLoginName(email), async transaction => {
        const admin = await lockAdminByEmail(transaction, email);
        const isCorrect = await verifySecret(admin?.password_hash, password);
        return isCorrect ? work(transaction, admin) : null;
    });

/** Returns a new session token. */
export const signInAdmin = async (database, credentials) => {
    const token = await runWithPassword(database, credentials, (transaction, admin) =>
        createAdminSession(transaction, admin.id),
    );
    if (!token) {
        throw new ApiError(ErrorCode.INVALID_CREDENTIALS, { message: "Wrong email or password" });
    }
    return token;
};

/** Sets the password of `admin`, ends all of its sessions and clears its lockout. */
export const resetPassword = async (transaction, admin, password) => {
    await updatePasswordHash(transaction, admin.email, await hashSecret(password));
    await deleteAllAdminSessions(transaction, admin.id);
    await clearLoginFailures(transaction, buildAdminLoginName(admin.email));
};

/** Changes an admin's own password, and returns the token of its only remaining session. */
export const changePassword = async (database, email, { current_password, new_password }) => {
    const credentials = { email, password: current_password };
    const token = await runWithPassword(database, credentials, async (transaction, admin) => {
        await resetPassword(transaction, admin, new_password);
        return createAdminSession(transaction, admin.id);
    });
    if (!token) {
        throw createFieldError("current_password", "Current password is wrong");
    }
    return token;
};
