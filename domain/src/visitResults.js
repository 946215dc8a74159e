/**
 * What the office counts a visit as. It follows the orders that the server holds, so it can differ
 * from the `outcome` that the phone reported.
 */
export const VisitResult = {
    ORDERED: "ordered",
    NO_ORDER: "no_order",
    OPEN: "open",
    // The outcome is "ordered", but the order is unsent, rejected, cancelled or voided.
    ORDER_NOT_COUNTED: "order_not_counted",
};

export const VISIT_RESULT_LABELS = {
    ordered: "Ordered",
    no_order: "No order",
    open: "In progress",
    order_not_counted: "Order not counted",
};
