import { runMasterDataChange } from "../database/transactions.js";

/** Calls runMasterDataChange for the distributor of a signed-in admin's `request`. */
export const changeMasterData = (request, work) =>
    runMasterDataChange(request.server.database, request.distributor.id, work);
