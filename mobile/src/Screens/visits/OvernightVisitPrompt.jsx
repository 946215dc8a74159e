import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { formatLongDate } from "../../Formats/dates.js";
import { useOpenVisit } from "../../Hooks/useOpenVisit.js";
import { useToday } from "../../Hooks/useToday.js";
import { isOvernightVisit } from "../../Stores/visitStore.js";
import { EndVisitPrompt } from "./EndVisitPrompt.jsx";

/** Offers to end a visit that was left open on an earlier day. "Not now" holds for the day. */
export const OvernightVisitPrompt = () => {
    const visit = useOpenVisit();
    const today = useToday();
    // A sheet of a covered screen would open on top of an order that is being entered at midnight.
    const isFocused = useIsFocused();
    const [dismissalDate, setDismissalDate] = useState(null);

    if (!visit || !isOvernightVisit(visit, today) || !isFocused || dismissalDate === today) {
        return null;
    }
    return (
        <EndVisitPrompt
            visit={visit}
            title="A visit is still open"
            message={`You checked in at ${visit.customer_name} on ${formatLongDate(visit.check_in_at)}. The visit will end at the time of your last activity there.`}
            confirmLabel="End that visit"
            onClose={() => setDismissalDate(today)}
        />
    );
};
