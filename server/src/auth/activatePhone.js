import { ApiError, ErrorCode } from "@sambang/domain/errors";
import sql from "sql-template-tag";
import { findDistributor } from "../accounts/distributorQueries.js";
import { queryRow } from "../database/queries.js";
import { findLastOrderNumber } from "../orders/orderQueries.js";
import { createDeviceSession } from "./deviceSessionQueries.js";
import { buildPhoneLoginName, runLoginAttempt } from "./loginLockout.js";
import { verifySecret } from "./secrets.js";

const lockSalespersonByCodes = (transaction, { distributor_code, salesperson_code }) =>
    queryRow(
        transaction,
        sql`SELECT salespeople.id, distributor_id, pin_hash, is_disabled, device_id
            FROM salespeople
            JOIN distributors ON distributors.id = salespeople.distributor_id
            WHERE distributors.code = upper(${distributor_code})
                AND lower(salespeople.code) = lower(${salesperson_code})
            FOR NO KEY UPDATE OF salespeople`,
    );

const bindDevice = (transaction, account, deviceId) => {
    if (account.is_disabled) {
        throw new ApiError(ErrorCode.SALESPERSON_DISABLED);
    }
    if (account.device_id !== null && account.device_id !== deviceId) {
        throw new ApiError(ErrorCode.DEVICE_ALREADY_BOUND);
    }
    return queryRow(
        transaction,
        sql`UPDATE salespeople SET device_id = ${deviceId}, bound_at = coalesce(bound_at, now())
            WHERE id = ${account.id}
            RETURNING id, distributor_id, code, name, status, device_id, bound_at`,
    );
};

/** Checks the PIN, binds the device, and returns the body of `POST /auth/activate`. */
export const activatePhone = async (database, credentials) => {
    const { distributor_code, salesperson_code, pin, device_id } = credentials;
    const loginName = buildPhoneLoginName(distributor_code, salesperson_code);
    const activation = await runLoginAttempt(database, loginName, async transaction => {
        const account = await lockSalespersonByCodes(transaction, credentials);
        if (!(await verifySecret(account?.pin_hash, pin))) {
            return null;
        }
        const salesperson = await bindDevice(transaction, account, device_id);
        const tokens = await createDeviceSession(transaction, salesperson.id, device_id);
        return {
            ...tokens,
            salesperson,
            distributor: await findDistributor(transaction, salesperson.distributor_id),
            last_order_number: await findLastOrderNumber(transaction, salesperson),
        };
    });
    if (!activation) {
        throw new ApiError(ErrorCode.INVALID_CREDENTIALS);
    }
    return activation;
};
