import {
    IMPORT_FIELD_LABELS,
    MAX_IMPORT_BYTES,
    MAX_IMPORT_SIZE_LABEL,
    NO_COLUMN,
    PriceUnit,
} from "@sambang/domain/imports";
import { idField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { readUploadedFile } from "../http/readUploadedFile.js";
import { createImportPool } from "./createImportPool.js";
import { registerDownloadRoutes } from "./downloadRoutes.js";

const UPLOAD_LIMIT = { maxBytes: MAX_IMPORT_BYTES, sizeLabel: MAX_IMPORT_SIZE_LABEL };

const indexField = Joi.number().integer().min(0);

const createOptionsSchema = (resource, resourceOptions) => {
    const columnOptions = Object.keys(IMPORT_FIELD_LABELS[resource]).map(field => [
        `column_${field}`,
        indexField.allow(NO_COLUMN),
    ]);
    return Joi.object({
        dry_run: Joi.boolean().default(false),
        skip_invalid: Joi.boolean().default(false),
        preview: Joi.boolean().default(false),
        sheet: Joi.string(),
        header_row: indexField,
        ...Object.fromEntries(columnOptions),
        ...resourceOptions,
    });
};

const OPTION_SCHEMAS = {
    products: createOptionsSchema("products"),
    customers: createOptionsSchema("customers", { price_list_id: idField }),
    "price-items": createOptionsSchema("price-items", {
        price_list_id: idField,
        price_unit: Joi.valid(...Object.values(PriceUnit)),
        includes_tax: Joi.boolean(),
    }),
};

export const registerImportRoutes = async app => {
    const importPool = createImportPool(app.settings.databaseUrl);
    app.addHook("onClose", importPool.close);
    app.register(registerDownloadRoutes);

    for (const [resource, optionsSchema] of Object.entries(OPTION_SCHEMAS)) {
        app.post(`/imports/${resource}`, async request => {
            const options = parseInput(optionsSchema, request.query);
            const bytes = await readUploadedFile(request, UPLOAD_LIMIT);
            return importPool.runTask({
                distributorId: request.distributor.id,
                resource,
                bytes,
                options,
            });
        });
    }
};
