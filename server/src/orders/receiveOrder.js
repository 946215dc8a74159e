import { ApiError, createFieldError } from "@sambang/domain/errors";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { idField } from "@sambang/domain/schemas/fields";
import { parseOrder } from "@sambang/domain/schemas/order";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { buildOrderRecord } from "./buildOrderRecord.js";
import {
    findOrderMasterData,
    findStoredOrder,
    flagCancelRequest,
    insertOrder,
    replaceRejectedOrder,
} from "./orderPushQueries.js";

const orderIdSchema = Joi.object({ id: idField.required() }).unknown();

/** Returns the stored result for `body`, or undefined when `body` is new or may replace it. */
const resolveRepeatedOrder = async (database, phone, body) => {
    const { id, status, revision } = parseInput(orderIdSchema, body);
    const storedOrder = await findStoredOrder(database, id);
    if (!storedOrder) {
        return undefined;
    }
    const { salesperson_id, ...storedResult } = storedOrder;
    if (salesperson_id !== phone.salesperson_id) {
        throw createFieldError("id", "id cannot be used for this order");
    }
    if (storedResult.status === OrderStatus.SYNCED && status === OrderStatus.CANCELLED) {
        await flagCancelRequest(database, id);
    }
    const isResubmission =
        storedResult.status === OrderStatus.REJECTED && revision > storedResult.revision;
    return isResubmission ? undefined : storedResult;
};

const storeOrder = async (database, phone, order) => {
    const masterData = await findOrderMasterData(database, phone.distributor_id, order);
    const record = buildOrderRecord(order, phone, masterData);
    let result;
    // All three steps miss only when a parallel request took the same order_reference or revision.
    while (!result) {
        result =
            (await insertOrder(database, record)) ??
            (await resolveRepeatedOrder(database, phone, order)) ??
            (await replaceRejectedOrder(database, record));
    }
    return result;
};

/**
 * Handles `POST /orders`. The stored result of an id takes precedence over a validation error, so a
 * retry always gets the first answer. It is looked up last because most orders are new.
 */
export const receiveOrder = async (database, phone, body) => {
    try {
        return await storeOrder(database, phone, parseOrder(body));
    } catch (error) {
        const storedResult =
            error instanceof ApiError && (await resolveRepeatedOrder(database, phone, body));
        if (!storedResult) {
            throw error;
        }
        return storedResult;
    }
};
