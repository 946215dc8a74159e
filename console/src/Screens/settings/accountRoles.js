import { AdminRole } from "@sambang/domain/adminRoles";

export const ROLE_LABELS = { [AdminRole.OWNER]: "Owner", [AdminRole.STAFF]: "Staff" };

export const isOwnerAccount = ({ role }) => role === AdminRole.OWNER;
