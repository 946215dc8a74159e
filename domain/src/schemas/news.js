import Joi from "joi";
import { MAX_NEWS_BODY_LENGTH, MAX_NEWS_TITLE_LENGTH } from "../limits.js";
import { booleanField, createTextField, dateField } from "./fields.js";

export const newsUpdateSchema = Joi.object({
    title: createTextField(MAX_NEWS_TITLE_LENGTH).label("Title"),
    body: createTextField(MAX_NEWS_BODY_LENGTH).label("Message"),
    publish_date: dateField.label("Publish date"),
    active: booleanField,
});

export const newsCreateSchema = newsUpdateSchema.fork(["title", "body", "publish_date"], field =>
    field.required(),
);
