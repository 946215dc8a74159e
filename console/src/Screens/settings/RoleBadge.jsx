import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { isOwnerAccount } from "./isOwnerAccount.js";

export const RoleBadge = ({ account }) =>
    isOwnerAccount(account) ? (
        <StatusBadge tone="info">Owner</StatusBadge>
    ) : (
        <StatusBadge>Staff</StatusBadge>
    );
