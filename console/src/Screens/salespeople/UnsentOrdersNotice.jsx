import { Notice } from "../../Components/Notice.jsx";
import { useDates } from "../../Hooks/useDates.js";

export const UnsentOrdersNotice = ({ salesperson: { name, last_sync_at } }) => {
    const { formatDateTime } = useDates();
    return (
        <Notice
            tone="warning"
            title={`Last sync: ${last_sync_at ? formatDateTime(last_sync_at) : "never"}`}
        >
            Unsent orders stay on that phone. They reach the office only if {name} activates it
            again, so ask them to tap Sync now first.
        </Notice>
    );
};
