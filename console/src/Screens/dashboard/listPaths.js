import { OrderStatus } from "@sambang/domain/orderStatus";

export const buildOrderListPath = filters =>
    `/orders?${new URLSearchParams({ status: OrderStatus.SYNCED, ...filters })}`;

export const buildVisitListPath = filters => `/visits?${new URLSearchParams(filters)}`;

export const buildRouteListPath = filters => buildVisitListPath({ tab: "route", ...filters });

export const buildSalespersonListPath = filters => `/salespeople?${new URLSearchParams(filters)}`;
