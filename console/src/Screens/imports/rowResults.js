import { RowResult } from "@sambang/domain/imports";

/** `countKey` is the field of an import's report that counts the rows with this result. */
export const ROW_RESULTS = {
    [RowResult.INVALID]: {
        label: "Error",
        filterLabel: "Errors",
        tone: "error",
        countKey: "invalid_count",
    },
    [RowResult.CREATED]: { label: "New", tone: "success", countKey: "created_count" },
    [RowResult.UPDATED]: { label: "Changed", tone: "info", countKey: "updated_count" },
    [RowResult.UNCHANGED]: { label: "Unchanged", tone: "neutral", countKey: "unchanged_count" },
    [RowResult.IGNORED]: { label: "Left out", tone: "warning", countKey: "ignored_count" },
};

export const countChangedRows = report => report.created_count + report.updated_count;
