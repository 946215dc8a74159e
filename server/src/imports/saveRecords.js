import sql from "sql-template-tag";
import { savePriceItems } from "../priceLists/priceItemQueries.js";
import { insertPriceList } from "../priceLists/priceListQueries.js";
import { listAllPriceLists } from "./importQueries.js";

export const saveProducts = ({ transaction, distributor_id, updated_at }, products) =>
    transaction.query(
        sql`INSERT INTO products (
                distributor_id, updated_at, sku, name, category, base_unit, large_unit,
                units_per_large, tax_rate, active
            )
            SELECT ${distributor_id}, ${updated_at}, sku, name, category, base_unit, large_unit,
                units_per_large, tax_rate, active
            FROM json_populate_recordset(NULL::products, ${JSON.stringify(products)})
            ON CONFLICT (distributor_id, lower(sku)) DO UPDATE
            SET updated_at = excluded.updated_at, name = excluded.name,
                category = excluded.category, base_unit = excluded.base_unit,
                large_unit = excluded.large_unit, units_per_large = excluded.units_per_large,
                tax_rate = excluded.tax_rate, active = excluded.active`,
    );

export const saveCustomers = ({ transaction, distributor_id, updated_at }, customers) =>
    transaction.query(
        sql`INSERT INTO customers (
                distributor_id, updated_at, code, name, address, phone, credit_limit, visit_day,
                active, price_list_id, salesperson_id
            )
            SELECT ${distributor_id}, ${updated_at}, customer.code, customer.name, address, phone,
                credit_limit, visit_day, customer.active, price_lists.id, salespeople.id
            FROM json_to_recordset(${JSON.stringify(customers)}) AS customer (
                code text, name text, address text, phone text, credit_limit bigint,
                visit_day smallint, active boolean, price_list text, salesperson_code text
            )
            LEFT JOIN price_lists ON price_lists.distributor_id = ${distributor_id}
                AND lower(price_lists.name) = lower(price_list)
            LEFT JOIN salespeople ON salespeople.distributor_id = ${distributor_id}
                AND lower(salespeople.code) = lower(salesperson_code)
            ON CONFLICT (distributor_id, lower(code)) DO UPDATE
            SET updated_at = excluded.updated_at, name = excluded.name, address = excluded.address,
                phone = excluded.phone, credit_limit = excluded.credit_limit,
                visit_day = excluded.visit_day, active = excluded.active,
                price_list_id = excluded.price_list_id, salesperson_id = excluded.salesperson_id`,
    );

/** Creates each price list that `prices` names and that does not exist. */
export const savePrices = async (change, prices) => {
    const itemsByListName = new Map();
    for (const { price_list, product_id, unit_price } of prices) {
        if (!itemsByListName.has(price_list)) {
            itemsByListName.set(price_list, []);
        }
        itemsByListName.get(price_list).push({ product_id, unit_price });
    }
    const priceLists = await listAllPriceLists(change.transaction, change.distributor_id);
    for (const [name, items] of itemsByListName) {
        const { id } =
            priceLists.find(list => list.name === name) ??
            (await insertPriceList(change, { name }));
        await savePriceItems(change, id, items);
    }
};
