import { mdiCellphoneCheck, mdiClockOutline, mdiEyeOffOutline, mdiHistory } from "@mdi/js";
import { useDates } from "../Hooks/useDates.js";
import { StatusBadge } from "./StatusBadge.jsx";

/** RecordMenu's `wording` for news and ads. */
export const WITHDRAWAL_WORDING = {
    deactivate: "Withdraw",
    deactivated: "withdrawn",
    reactivate: "Publish again",
    reactivated: "published again",
};

/** The status of news or an ad that phones show from `firstDate` to `lastDate`, inclusive. */
export const PublicationBadge = ({ active, firstDate, lastDate }) => {
    const today = useDates().getToday();
    if (!active) {
        return (
            <StatusBadge tone="warning" icon={mdiEyeOffOutline}>
                Withdrawn
            </StatusBadge>
        );
    }
    if (today < firstDate) {
        return (
            <StatusBadge tone="info" icon={mdiClockOutline}>
                Scheduled
            </StatusBadge>
        );
    }
    if (today > lastDate) {
        return <StatusBadge icon={mdiHistory}>Ended</StatusBadge>;
    }
    return (
        <StatusBadge tone="success" icon={mdiCellphoneCheck}>
            Published
        </StatusBadge>
    );
};
