import { randomUUID } from "node:crypto";
import { MAX_SYNC_PAGE_SIZE } from "@sambang/domain/limits";
import { SYNC_ENTITIES } from "@sambang/server/sync/syncEntities";
import { DEFAULT_UNIT_PRICE } from "../testing/builders.js";

const getSortKey = ({ updated_at, id }) => updated_at + id;

/** Holds the rows of each entity of `GET /sync`. */
export const createFakeMasterData = () => {
    const tables = Object.fromEntries(
        Object.keys(SYNC_ENTITIES).map(entity => [entity, new Map()]),
    );
    let versionMs = Date.now();

    const getDataVersion = () => new Date(versionMs).toISOString();
    const listRows = entity => [...tables[entity].values()];

    /** Adds a row, or replaces the one with `values.id`. */
    const saveRow = (entity, values) => {
        versionMs += 1;
        const row = { id: randomUUID(), active: true, ...values, updated_at: getDataVersion() };
        tables[entity].set(row.id, row);
        return row;
    };

    const pullPage = ({ entity, since, after_id, price_list_id }) => {
        const changedRows = listRows(entity)
            .filter(row => !price_list_id || row.price_list_id === price_list_id)
            .filter(
                row =>
                    !since ||
                    (after_id ? getSortKey(row) > since + after_id : row.updated_at > since),
            )
            .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
        const rows = changedRows.slice(0, MAX_SYNC_PAGE_SIZE);
        const has_more = changedRows.length > rows.length;
        return {
            rows,
            has_more,
            next_since: rows.at(-1)?.updated_at ?? since ?? null,
            next_after_id: has_more ? rows.at(-1).id : null,
            total_count: since ? undefined : changedRows.length,
        };
    };

    return { getDataVersion, listRows, saveRow, pullPage };
};

/** Adds one price list, one priced product and one customer of `salesperson`, and returns them. */
export const addDefaultRows = ({ saveRow }, salesperson) => {
    const priceList = saveRow("price_lists", { name: "Wholesale" });
    const product = saveRow("products", {
        sku: "MG-1000",
        name: "Minyak Goreng 1 L",
        category: "Cooking",
        base_unit: "pcs",
        large_unit: "ctn",
        units_per_large: 12,
        tax_rate: 0.11,
    });
    saveRow("price_items", {
        price_list_id: priceList.id,
        product_id: product.id,
        unit_price: DEFAULT_UNIT_PRICE,
    });
    const customer = saveRow("customers", {
        code: "C-0142",
        name: "Toko Sumber Rejeki",
        address: "Jl. Kenanga 14, Bandung",
        phone: null,
        price_list_id: priceList.id,
        credit_limit: null,
        visit_day: null,
        salesperson_id: salesperson.id,
    });
    return { priceList, product, customer };
};
