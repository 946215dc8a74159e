import { numberField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { orderFilterFields } from "../orders/orderFilters.js";
import {
    createExportBatch,
    getExportBatch,
    listExportBatches,
    recordBatchDownload,
    summarizeNewOrders,
} from "./exportBatchQueries.js";
import { buildBatchFileName, buildListFileName } from "./exportFileNames.js";
import { sendOrderExport } from "./sendOrderExport.js";
import { spreadsheetFormatFields } from "./sendSpreadsheet.js";

const formatSchema = Joi.object(spreadsheetFormatFields);
const orderExportSchema = formatSchema.keys(orderFilterFields);
const batchCreateSchema = Joi.object({ max_flag_count: numberField.integer().min(0) });
const batchListSchema = listQuerySchema.keys({ is_downloaded: Joi.boolean() });

export const registerExportRoutes = async app => {
    app.get("/orders/export", async (request, reply) => {
        const { format, delimiter, ...filters } = parseInput(orderExportSchema, request.query);
        const fileName = buildListFileName(filters);
        return sendOrderExport(reply, { fileName, filters, format, delimiter });
    });

    app.get("/export-batches/next", async request =>
        summarizeNewOrders(app.database, request.distributor),
    );

    app.post("/export-batches", async (request, reply) => {
        const { distributor, admin, body } = request;
        const { max_flag_count } = parseInput(batchCreateSchema, body ?? {});
        reply.code(201);
        return createExportBatch(app.database, { distributor, admin, max_flag_count });
    });

    app.get("/export-batches", async request => {
        const query = parseInput(batchListSchema, request.query);
        return listExportBatches(app.database, request.distributor.id, query);
    });

    // The file omits orders voided since the batch was created. A clerk downloads it again when the
    // first copy never reached the accounting program, and a voided order must not be invoiced.
    app.get("/export-batches/:id/file", async (request, reply) => {
        const { distributor } = request;
        const fileFormat = parseInput(formatSchema, request.query);
        const batch = await getExportBatch(app.database, distributor.id, parseIdParameter(request));
        return sendOrderExport(reply, {
            ...fileFormat,
            fileName: buildBatchFileName(batch, distributor.time_zone),
            filters: { export_batch_id: batch.id },
        });
    });

    // Only the client knows that the whole file arrived, so sending it does not set downloaded_at.
    app.put("/export-batches/:id/downloaded", async request =>
        recordBatchDownload(app.database, request.distributor.id, parseIdParameter(request)),
    );
};
