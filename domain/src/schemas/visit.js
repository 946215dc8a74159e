import Joi from "joi";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { NO_ORDER_REASONS, VisitOutcome } from "../visits.js";
import { createTextField, datetimeField, idField } from "./fields.js";

const nullField = Joi.valid(null).default(null);

export const visitNoteField = createTextField(MAX_NOTE_LENGTH)
    .empty("")
    .allow(null)
    .default(null)
    .label("Note");

export const noOrderReasonField = Joi.valid(...NO_ORDER_REASONS).label("Reason");

// `check_out_at` may precede `check_in_at`: the phone's clock can be corrected during a visit.
export const visitSchema = Joi.object({
    id: idField.required(),
    customer_id: idField.required(),
    outcome: Joi.valid(...Object.values(VisitOutcome)).required(),
    check_in_at: datetimeField.required(),
    check_out_at: Joi.when("outcome", {
        is: VisitOutcome.OPEN,
        then: nullField,
        otherwise: datetimeField.required(),
    }),
    no_order_reason: Joi.when("outcome", {
        is: VisitOutcome.NO_ORDER,
        then: noOrderReasonField.required(),
        otherwise: nullField,
    }),
    note: visitNoteField,
}).unknown();
