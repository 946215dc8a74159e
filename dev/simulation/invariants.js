import assert from "node:assert/strict";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { listUsedPriceListIds } from "@sambang/mobile/src/Stores/masterDataStores.js";
import { queryRows } from "@sambang/server/database/queries";
import { ORDER_LINES_COLUMN } from "@sambang/server/orders/orderQueries";
import sql, { raw } from "sql-template-tag";

// The expected state is read with SQL, so that a fault in the sync routes cannot hide itself.

const ORDER_FIELDS = [
    "number",
    "customer_id",
    "subtotal",
    "discount_total",
    "tax_total",
    "grand_total",
];
const LINE_FIELDS = ["product_id", "qty_base", "unit_price", "discount_pct", "tax_rate"];
const CUSTOMER_FIELDS = ["id", "code", "name", "price_list_id", "salesperson_id"];
const PRODUCT_FIELDS = ["id", "sku", "name", "tax_rate"];

const pickFields = (record, fields) => Object.fromEntries(fields.map(key => [key, record[key]]));

const pickContent = order => ({
    id: order.id,
    ...pickFields(order, ORDER_FIELDS),
    lines: order.lines.map(line => pickFields(line, LINE_FIELDS)),
});

const mapById = records => new Map(records.map(record => [record.id, record]));

const assertOrderMatches = ({ shownOrder, phoneOrder, serverOrder }) => {
    const { id } = shownOrder;
    assert.ok(serverOrder, `Order ${id} was shown as Queued, and is not on the server`);
    assert.ok(phoneOrder, `Order ${id} was shown as Queued, and is not on the phone`);
    assert.deepEqual(pickContent(serverOrder), pickContent(shownOrder));
    assert.deepEqual(pickFields(phoneOrder, ["id", "status", "order_reference", "is_pending"]), {
        ...pickFields(serverOrder, ["id", "status", "order_reference"]),
        is_pending: false,
    });
    // A rejected order may hold edits that were never submitted.
    if (phoneOrder.status !== OrderStatus.REJECTED) {
        assert.deepEqual(pickContent(phoneOrder), pickContent(serverOrder));
    }
    assert.equal(
        serverOrder.status === OrderStatus.CANCELLED || phoneOrder.is_cancel_refused,
        shownOrder.status === OrderStatus.CANCELLED,
        `Order ${id} was last sent as ${shownOrder.status}, and is ${serverOrder.status}`,
    );
};

/** Checks that the server holds exactly the account's `shownOrders`, and returns its orders. */
export const assertOrdersMatch = async ({ database, adminClient }, account, shownOrders) => {
    const serverOrders = await queryRows(
        database,
        sql`SELECT *, ${ORDER_LINES_COLUMN} FROM orders
            WHERE distributor_id = ${adminClient.distributor.id}
                AND salesperson_id = ${account.salespersonId}`,
    );
    const ownOrders = shownOrders.filter(order => order.salesperson_id === account.salespersonId);
    const serverOrdersById = mapById(serverOrders);
    const phoneOrdersById = mapById(
        await account.orderStore.readRecords(ownOrders.map(order => order.id)),
    );
    for (const shownOrder of ownOrders) {
        assertOrderMatches({
            shownOrder,
            phoneOrder: phoneOrdersById.get(shownOrder.id),
            serverOrder: serverOrdersById.get(shownOrder.id),
        });
    }
    assert.equal(
        serverOrders.length,
        ownOrders.length,
        `The server has ${serverOrders.length} orders of a salesperson who queued ${ownOrders.length}`,
    );
    return serverOrders;
};

const assertTableMatches = async (database, store, fields, source) => {
    await store.loadRecords();
    const phoneRows = [...store.getState().records.values()].map(row => pickFields(row, fields));
    const serverRows = await queryRows(database, sql`SELECT ${raw(fields.join())} FROM ${source}`);
    assert.deepEqual(mapById(phoneRows), mapById(serverRows));
};

const assertPricesMatch = async (database, account, priceListId) => {
    const store = account.getPriceStore(priceListId);
    await store.loadRecords();
    const rows = await queryRows(
        database,
        sql`SELECT product_id, unit_price FROM price_items
            WHERE price_list_id = ${priceListId} AND active`,
    );
    assert.deepEqual(
        Object.fromEntries(store.getState().records),
        Object.fromEntries(rows.map(row => [row.product_id, row.unit_price])),
    );
};

export const assertMasterDataMatches = async ({ database, adminClient }, account) => {
    const isActive = sql`active AND distributor_id = ${adminClient.distributor.id}`;
    await assertTableMatches(
        database,
        account.customerStore,
        CUSTOMER_FIELDS,
        sql`customers WHERE ${isActive}
            AND (salesperson_id IS NULL OR salesperson_id = ${account.salespersonId})`,
    );
    await assertTableMatches(
        database,
        account.productStore,
        PRODUCT_FIELDS,
        sql`products WHERE ${isActive}`,
    );
    for (const priceListId of listUsedPriceListIds(account.customerStore.getState().records)) {
        await assertPricesMatch(database, account, priceListId);
    }
};
