import Joi from "joi";
import { booleanField, createTextField, dateField } from "./fields.js";

export const MAX_AD_TITLE_LENGTH = 60;
export const MAX_AD_TEXT_LENGTH = 90;
export const MAX_AD_IMAGE_BYTES = 200 * 1024;
export const AD_IMAGE_TYPES = ["image/png", "image/jpeg", "image/webp"];
const MAX_LINK_LENGTH = 500;

const LINK_MESSAGE = "{{#label}} must be a web address that starts with https://";

export const adUpdateSchema = Joi.object({
    title: createTextField(MAX_AD_TITLE_LENGTH).label("Title"),
    text: createTextField(MAX_AD_TEXT_LENGTH).label("Text"),
    link_url: createTextField(MAX_LINK_LENGTH)
        .uri({ scheme: "https" })
        .allow(null)
        .label("Link")
        .messages({ "string.uri": LINK_MESSAGE, "string.uriCustomScheme": LINK_MESSAGE }),
    start_date: dateField.label("Start date"),
    end_date: dateField.label("End date"),
    active: booleanField,
});

export const adCreateSchema = adUpdateSchema.fork(
    ["title", "text", "start_date", "end_date"],
    field => field.required(),
);
