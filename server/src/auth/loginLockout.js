import { ApiError, ErrorCode } from "@sambang/domain/errors";
import sql from "sql-template-tag";
import { queryRow } from "../database/queries.js";
import { runTransaction } from "../database/transactions.js";

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_INTERVAL = sql`interval '15 minutes'`;

// A login name is an SQL expression, so that it folds case exactly as the account lookup does.
export const buildPhoneLoginName = (distributorCode, salespersonCode) =>
    sql`('phone:' || upper(${distributorCode}) || ':' || lower(${salespersonCode}))`;

export const buildAdminLoginName = email => sql`('admin:' || ${email})`;

export const clearLoginFailures = (database, loginName) =>
    database.query(sql`DELETE FROM login_failures WHERE login_name = ${loginName}`);

const isLoginLocked = async (transaction, loginName) => {
    const { is_locked } = await queryRow(
        transaction,
        sql`SELECT count(*) = ${MAX_FAILURE_COUNT}
                AND max(failed_at) - min(failed_at) <= ${LOCKOUT_INTERVAL}
                AND max(failed_at) > now() - ${LOCKOUT_INTERVAL} AS is_locked
            FROM (
                SELECT failed_at FROM login_failures
                WHERE login_name = ${loginName}
                ORDER BY failed_at DESC LIMIT ${MAX_FAILURE_COUNT}
            ) AS latest_failures`,
    );
    return is_locked;
};

const deleteExpiredFailures = database =>
    database.query(
        sql`DELETE FROM login_failures WHERE failed_at < now() - 2 * ${LOCKOUT_INTERVAL}`,
    );

/**
 * Returns the result of `attemptLogin(transaction)`, which is null for wrong credentials. Throws
 * TOO_MANY_ATTEMPTS while `loginName` is locked. Attempts on one name run one at a time, so parallel
 * requests get no extra guesses.
 */
export const runLoginAttempt = async (database, loginName, attemptLogin) => {
    await deleteExpiredFailures(database);
    return runTransaction(database, async transaction => {
        await transaction.query(
            sql`SELECT pg_advisory_xact_lock(hashtextextended(${loginName}, 0))`,
        );
        if (await isLoginLocked(transaction, loginName)) {
            throw new ApiError(ErrorCode.TOO_MANY_ATTEMPTS);
        }
        const result = await attemptLogin(transaction);
        if (result === null) {
            await transaction.query(
                sql`INSERT INTO login_failures (login_name) VALUES (${loginName})`,
            );
        } else {
            await clearLoginFailures(transaction, loginName);
        }
        return result;
    });
};
