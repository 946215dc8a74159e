export const AdminRole = { OWNER: "owner", STAFF: "staff" };
