import sql from "sql-template-tag";
import { insertMasterDataRow, updateMasterDataRow } from "../database/masterDataRows.js";
import { queryPage } from "../database/queries.js";
import { buildSearchFilter } from "../database/sqlFragments.js";

const NEWS_TABLE = {
    name: sql`news`,
    columns: sql`id, distributor_id, title, body, publish_date, active, updated_at`,
};

export const listNews = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: NEWS_TABLE.columns,
        source: sql`FROM news
            WHERE distributor_id = ${distributorId}
            ${buildSearchFilter(sql`title || ' ' || body`, query.search)}`,
        orderBy: sql`publish_date DESC, updated_at DESC`,
    });

export const insertNews = (change, values) => insertMasterDataRow(change, NEWS_TABLE, values);

export const updateNews = (change, id, values) =>
    updateMasterDataRow(change, NEWS_TABLE, id, values);
