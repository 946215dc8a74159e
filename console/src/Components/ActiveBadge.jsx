import { mdiCancel, mdiCheck } from "@mdi/js";
import { StatusBadge } from "./StatusBadge.jsx";

export const ActiveBadge = ({ active }) =>
    active ? (
        <StatusBadge tone="success" icon={mdiCheck}>
            Active
        </StatusBadge>
    ) : (
        <StatusBadge icon={mdiCancel}>Inactive</StatusBadge>
    );
