import { MAX_IMPORT_ROWS } from "@sambang/domain/imports";
import { HEADER_SEARCH_ROW_COUNT } from "../layout/findHeader.js";
import { createTooManyRowsError } from "./fileErrors.js";

/** Refuses a sheet that is too long wherever its header is. buildTable applies the exact limit. */
export const assertSheetRowCount = filledRowCount => {
    if (filledRowCount > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT) {
        throw createTooManyRowsError();
    }
};
