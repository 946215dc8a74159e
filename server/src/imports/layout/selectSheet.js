import { createFieldError } from "@sambang/domain/errors";
import { quoteText } from "../cells/CellError.js";
import { findSheetHeader } from "./findHeader.js";

/** Returns the sheet named `sheetName`, or the only one that can be meant, or undefined. */
export const selectSheet = (sheets, columnNames, sheetName) => {
    if (sheetName !== undefined) {
        const namedSheet = sheets.find(sheet => sheet.name === sheetName);
        if (!namedSheet) {
            throw createFieldError("sheet", `The file has no sheet ${quoteText(sheetName)}`);
        }
        return namedSheet;
    }
    if (sheets.length === 1) {
        return sheets[0];
    }
    const candidates = sheets.filter(sheet => findSheetHeader(sheet, columnNames).isRecognized);
    return candidates.length === 1 ? candidates[0] : undefined;
};
