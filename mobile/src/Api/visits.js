import Joi from "joi";
import { sendRequest } from "./httpClient.js";

export const postVisit = (http, visit) => {
    const { id, customer_id, check_in_at, check_out_at, outcome, no_order_reason, note } = visit;
    const data = { id, customer_id, check_in_at, check_out_at, outcome, no_order_reason, note };
    const responseSchema = Joi.object({ id: Joi.valid(id), status: Joi.valid("synced") });
    return sendRequest(http, { method: "post", url: "/visits", data }, responseSchema);
};
