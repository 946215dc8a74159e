import dayjs from "dayjs";
import { isVisitOpen } from "../../Stores/visitStore.js";

/** Returns a predicate for ISO times on the date `today`. It compares strings, and parses none. */
export const createIsToday = today => {
    const startTime = dayjs(today).startOf("day").toISOString();
    const endTime = dayjs(today).endOf("day").toISOString();
    return time => startTime <= time && time <= endTime;
};

/** Maps each customer id to its latest visit in the Maps `visits` and `history`. */
export const mapLastVisits = ({ visits, history }) => {
    const lastVisits = new Map();
    history.forEach((entry, customerId) => lastVisits.set(customerId, entry.visits[0]));
    visits.forEach(visit => {
        const lastVisit = lastVisits.get(visit.customer_id);
        if (!lastVisit || isVisitOpen(visit) || lastVisit.check_in_at <= visit.check_in_at) {
            lastVisits.set(visit.customer_id, visit);
        }
    });
    return lastVisits;
};

/** Splits those of the array `customers` whose visit day is `today`, and keeps their order. */
export const groupRouteCustomers = (customers, { lastVisits, openVisit, today }) => {
    const weekday = dayjs(today).day();
    const isToday = createIsToday(today);
    const route = { visiting: [], remaining: [], visited: [] };

    for (const customer of customers.filter(({ visit_day }) => visit_day === weekday)) {
        if (customer.id === openVisit?.customer_id) {
            route.visiting.push(customer);
        } else if (isToday(lastVisits.get(customer.id)?.check_in_at)) {
            route.visited.push(customer);
        } else {
            route.remaining.push(customer);
        }
    }
    return route;
};
