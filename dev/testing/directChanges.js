import { runMasterDataChange } from "@sambang/server/database/transactions";
import { savePriceItems } from "@sambang/server/priceLists/priceItemQueries";
import sql from "sql-template-tag";

// Master-data changes that the console's routes cannot make, or cannot make quickly.

/** Changes one price, and awaits `beforeCommit(transaction)` while the change is uncommitted. */
export const changePriceInTransaction = (
    database,
    { adminClient, priceList, product },
    { unit_price, beforeCommit },
) =>
    runMasterDataChange(database, adminClient.distributor.id, async change => {
        await savePriceItems(change, priceList.id, [{ product_id: product.id, unit_price }]);
        await beforeCommit(change.transaction);
    });

/** Adds `productCount` products with a price each. They all have the same `updated_at`. */
export const addPricedProducts = (database, { adminClient, priceList }, productCount) =>
    runMasterDataChange(database, adminClient.distributor.id, async change => {
        const { rows } = await change.transaction.query(
            sql`INSERT INTO products
                    (distributor_id, sku, name, category, base_unit, units_per_large, tax_rate, updated_at)
                SELECT ${change.distributor_id}, 'B-' || number, 'Biskuit ' || number, 'Snacks', 'pcs',
                    1, 0.11, ${change.updated_at}
                FROM generate_series(1, ${productCount}::integer) AS number
                RETURNING id AS product_id, 500 AS unit_price`,
        );
        await savePriceItems(change, priceList.id, rows);
    });
