export const VisitOutcome = { OPEN: "open", ORDERED: "ordered", NO_ORDER: "no_order" };

export const NO_ORDER_REASONS = ["Closed", "Stock sufficient", "Owner absent", "Other"];

/** Indexed by `visit_day`. */
export const VISIT_DAY_NAMES = [
    "Sunday",
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
];
