import { AdminRole } from "@sambang/domain/schemas/account";
import { StatusBadge } from "../../Components/StatusBadge.jsx";

export const RoleBadge = ({ account }) =>
    account.role === AdminRole.OWNER ? (
        <StatusBadge tone="info">Owner</StatusBadge>
    ) : (
        <StatusBadge>Staff</StatusBadge>
    );
