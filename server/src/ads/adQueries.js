import sql from "sql-template-tag";
import { insertMasterDataRow, updateMasterDataRow } from "../database/masterDataRows.js";
import { queryPage, queryRequiredRow } from "../database/queries.js";
import { buildSearchFilter } from "../database/sqlFragments.js";

const ADS_TABLE = {
    name: sql`ads`,
    columns: sql`
        id, distributor_id, title, text, link_url, image_path, start_date, end_date, active,
        updated_at`,
};

export const listAds = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: ADS_TABLE.columns,
        source: sql`FROM ads
            WHERE distributor_id = ${distributorId}
            ${buildSearchFilter(sql`title || ' ' || text`, query.search)}`,
        orderBy: sql`end_date DESC, updated_at DESC`,
    });

export const getAdImage = (database, imageId) =>
    queryRequiredRow(
        database,
        sql`SELECT image_type, image_bytes FROM ads WHERE image_id = ${imageId}`,
    );

export const insertAd = (change, values) => insertMasterDataRow(change, ADS_TABLE, values);

export const updateAd = (change, id, values) => updateMasterDataRow(change, ADS_TABLE, id, values);
