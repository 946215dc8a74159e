export const buildOrderListPath = filters => `/orders?${new URLSearchParams(filters)}`;

export const buildVisitListPath = filters => `/visits?${new URLSearchParams(filters)}`;

export const buildRouteListPath = filters => buildVisitListPath({ tab: "route", ...filters });

export const buildSalespersonListPath = filters => `/salespeople?${new URLSearchParams(filters)}`;

export const buildActiveCustomerListPath = filters =>
    `/customers?${new URLSearchParams({ ...filters, active: true })}`;

export const NEW_FLAGGED_ORDERS_PATH = buildOrderListPath({
    dates: "all",
    is_flagged: true,
    is_exported: false,
});
