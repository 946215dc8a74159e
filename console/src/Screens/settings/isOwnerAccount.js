// Not AdminRole.OWNER, whose module would add joi to the page's first load.
export const isOwnerAccount = ({ role }) => role === "owner";
