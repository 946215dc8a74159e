import { DEFAULT_TIME_ZONE } from "@sambang/domain/timeZones";
import sql from "sql-template-tag";
import {
    DEMO_DISTRIBUTOR_CODE,
    DEMO_OWNER_EMAIL,
    DEMO_PASSWORD,
    DEMO_STAFF_EMAIL,
    DEMO_SALESPERSON_CODE,
} from "../logins.js";
import { registerDistributor, signInAdmin } from "../testing/adminClient.js";
import { backdateRecords } from "./backdateRecords.js";
import { createAnnouncements } from "./createAnnouncements.js";
import { createMasterData } from "./createMasterData.js";
import { createSalesHistory } from "./createSalesHistory.js";
import { listWorkdays } from "./listWorkdays.js";

/** Registers the distributor with its owner, and returns a client signed in as its staff account. */
const createAccounts = async ({ url, database }, time_zone) => {
    const ownerClient = await registerDistributor(url, { email: DEMO_OWNER_EMAIL, time_zone });
    await database.query(
        sql`UPDATE distributors SET code = ${DEMO_DISTRIBUTOR_CODE}
            WHERE id = ${ownerClient.distributor.id}`,
    );
    await ownerClient.post("/admin/staff", { email: DEMO_STAFF_EMAIL, password: DEMO_PASSWORD });
    return signInAdmin(url, { email: DEMO_STAFF_EMAIL });
};

/**
 * Creates the demo distributor on `server`, the result of startServer, with the logins in logins.js.
 * Its history ends at `now`, and the same `now` always gives the same visits and orders.
 */
export const loadDemoData = async (
    server,
    { timeZone = DEFAULT_TIME_ZONE, now = new Date() } = {},
) => {
    const workdays = listWorkdays({ now, timeZone });
    const adminClient = await createAccounts(server, timeZone);
    const masterData = await createMasterData(adminClient);
    await createAnnouncements(adminClient, workdays.at(-1).date);
    await createSalesHistory(adminClient, masterData, workdays);
    await backdateRecords(server.database, adminClient.distributor.id, {
        registeredAt: new Date(workdays[0].startMs),
        now,
    });
    await adminClient.resetDevice(
        masterData.salespeople.find(({ code }) => code === DEMO_SALESPERSON_CODE),
    );
};
