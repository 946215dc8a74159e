import Joi from "joi";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { createTextField } from "./fields.js";

export const orderVoidSchema = Joi.object({
    reason: createTextField(MAX_NOTE_LENGTH).required().label("Reason"),
});
