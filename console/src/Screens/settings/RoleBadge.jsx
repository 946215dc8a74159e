import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { isOwnerAccount, ROLE_LABELS } from "./accountRoles.js";

export const RoleBadge = ({ account }) => (
    <StatusBadge tone={isOwnerAccount(account) ? "info" : "neutral"}>
        {ROLE_LABELS[account.role]}
    </StatusBadge>
);
