import { VisitOutcome } from "@sambang/domain/visits";
import { formatDateKey, formatShortDate, formatTime } from "../../Formats/dates.js";

const VISITING_STATUS = { label: "Visiting", icon: "map-marker-outline", tone: "info" };

const getOutcomeStatus = ({ outcome, no_order_reason }) => {
    if (outcome === VisitOutcome.ORDERED) {
        return { label: "Ordered", icon: "check", tone: "success" };
    }
    if (outcome === VisitOutcome.NO_ORDER) {
        const label = no_order_reason === "Other" ? "No order" : no_order_reason;
        return { label, icon: "cart-off", tone: "neutral" };
    }
    // The visit was left open on another phone.
    return { label: "Visited", icon: "check", tone: "neutral" };
};

/** Returns a `text` with the date of a customer's last visit and, for today's, a `status` badge. */
export const describeLastVisit = ({ lastVisit, isVisiting, isHistoryKnown, today }) => {
    if (!lastVisit) {
        return { text: isHistoryKnown ? "Not visited yet" : "Last visit not synced" };
    }
    const { check_in_at } = lastVisit;
    const description =
        formatDateKey(check_in_at) === today
            ? { text: `Today, ${formatTime(check_in_at)}`, status: getOutcomeStatus(lastVisit) }
            : { text: `Last visit ${formatShortDate(check_in_at, today)}` };
    return isVisiting ? { ...description, status: VISITING_STATUS } : description;
};

/** Picks the argument of describeLastVisit for `customer` from the result of useVisitContext. */
export const getVisitState = (customer, { lastVisits, history, openVisit, today }) => ({
    lastVisit: lastVisits.get(customer.id),
    isVisiting: openVisit?.customer_id === customer.id,
    isHistoryKnown: Boolean(history.get(customer.id)?.is_pulled),
    today,
});
