import { ORDER_FLAG_LABELS } from "@sambang/domain/orderFlags";

const FLAG_OPTIONS = [
    { key: "is_flagged", value: "true", label: "Flagged" },
    { key: "is_flagged", value: "false", label: "Not flagged" },
    ...Object.entries(ORDER_FLAG_LABELS).map(([value, label]) => ({ key: "flag", value, label })),
];

const EXPORT_OPTIONS = [
    { key: "is_exported", value: "false", label: "Not yet exported" },
    { key: "is_exported", value: "true", label: "Already exported" },
];

/** Choosing an option first applies its group's `clearedValues`, so one of a group is active. */
export const EXTRA_FILTER_GROUPS = [
    {
        label: "Export",
        options: EXPORT_OPTIONS,
        clearedValues: { is_exported: "", export_batch_id: "" },
    },
    { label: "Flags", options: FLAG_OPTIONS, clearedValues: { is_flagged: "", flag: "" } },
];

// Only a link from another page sets these.
const buildRecordFilters = orders => [
    { key: "customer_id", label: orders[0]?.customer_name ?? "One customer" },
    { key: "export_batch_id", label: "One past export" },
];

/**
 * Returns `{ key, label }` for each active filter that has no control of its own. `orders` are the
 * rows that match `filters`.
 */
export const listExtraFilters = (filters, orders = []) => [
    ...[...FLAG_OPTIONS, ...EXPORT_OPTIONS].filter(({ key, value }) => filters[key] === value),
    ...buildRecordFilters(orders).filter(({ key }) => filters[key]),
];
