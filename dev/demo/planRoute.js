import { getNextOrderNumber } from "@sambang/domain/orderNumber";
import { VisitOutcome } from "@sambang/domain/visits";
import { buildVisit } from "../testing/builders.js";
import { pickOrderLines } from "./orderLines.js";

// The share of the route that is visited, and the share of the working hours that this took.
const COMPLETE_PROGRESS = { routeShare: 1, timeShare: 1 };
const PROGRESS_TODAY = {
    S01: { routeShare: 0.25, timeShare: 0.8 },
    S02: { routeShare: 0.85, timeShare: 0.95 },
    S03: { routeShare: 0.75, timeShare: 1 },
    S04: { routeShare: 0.7, timeShare: 0.9 },
    S05: { routeShare: 0.25, timeShare: 0.2 },
};

// A shop orders on three of every four visits, so each one has a recent order to repeat.
const ORDER_CYCLE = [true, true, false, true];
const NOTE_PROBABILITY = 0.12;

const NO_ORDER_WEIGHTS = [
    { value: { no_order_reason: "Stock sufficient" }, weight: 9 },
    { value: { no_order_reason: "Closed" }, weight: 5 },
    { value: { no_order_reason: "Owner absent" }, weight: 4 },
    { value: { no_order_reason: "Other", note: "Shop is being repainted." }, weight: 1 },
    { value: { no_order_reason: "Other", note: "Counting stock, will phone us." }, weight: 1 },
];

const ORDER_NOTES = [
    "Deliver before 10:00.",
    "Narrow lane, send the small truck.",
    "Call the shop before delivery.",
    "Unload at the side door.",
    "Owner asks for a display rack.",
    "Closed for lunch from 12:00 to 13:00.",
];

const formatTimestamp = timestampMs => new Date(timestampMs).toISOString();

const listRouteCustomers = ({ customers }, { visit_day }) =>
    customers.filter(customer => customer.active && customer.visit_day === visit_day);

// The first shop always orders, so that every route has an order for orderExceptions.js.
const isOrderVisit = (routeIndex, { daysAgo }) =>
    routeIndex === 0 || ORDER_CYCLE[(routeIndex + daysAgo) % ORDER_CYCLE.length];

const pickOutcome = (faker, hasOrder) => {
    if (hasOrder) {
        const hasNote = faker.datatype.boolean(NOTE_PROBABILITY);
        const note = hasNote ? faker.helpers.arrayElement(ORDER_NOTES) : null;
        return { outcome: VisitOutcome.ORDERED, note };
    }
    return {
        outcome: VisitOutcome.NO_ORDER,
        ...faker.helpers.weightedArrayElement(NO_ORDER_WEIGHTS),
    };
};

/** Returns the `visits` of `salesperson` on `workday`, and the `orders` as input for buildOrder. */
export const planRoute = (faker, salesperson, workday) => {
    const { routeShare, timeShare } =
        workday.daysAgo === 0 ? PROGRESS_TODAY[salesperson.code] : COMPLETE_PROGRESS;
    const route = listRouteCustomers(salesperson, workday);
    const customers = route.slice(0, Math.round(route.length * routeShare));
    const intervalMs = ((workday.endMs - workday.startMs) * timeShare) / customers.length;
    const visits = [];
    const orders = [];
    for (const [index, customer] of customers.entries()) {
        // `min` and `max` are fractions of this customer's interval.
        const pickTime = (min, max) =>
            formatTimestamp(
                workday.startMs + (index + faker.number.float({ min, max })) * intervalMs,
            );
        const visit = buildVisit({
            customer,
            check_in_at: pickTime(0.35, 0.6),
            check_out_at: pickTime(0.85, 1),
            ...pickOutcome(faker, isOrderVisit(index, workday)),
        });
        visits.push(visit);
        if (visit.outcome === VisitOutcome.ORDERED) {
            const usedNumbers = orders.map(order => order.number);
            orders.push({
                customer,
                visit_id: visit.id,
                number: getNextOrderNumber(workday.date, usedNumbers),
                created_at: visit.check_in_at,
                submitted_at: pickTime(0.7, 0.85),
                lines: pickOrderLines(faker, customer.usualLines),
            });
        }
    }
    return { visits, orders };
};
