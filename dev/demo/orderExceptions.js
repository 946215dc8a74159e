import { OrderStatus } from "@sambang/domain/orderStatus";
import { buildOrder } from "../testing/builders.js";

const HIGH_DISCOUNT_PCT = 25;
const PRICE_INCREASE = 200;

const buildOrderWithFirstLine = (order, lineValues) =>
    buildOrder({ ...order, lines: order.lines.with(0, { ...order.lines[0], ...lineValues }) });

const postAtOldPrice = ({ phoneClient }, order) => {
    const unit_price = order.lines[0].unit_price - PRICE_INCREASE;
    return phoneClient.postOrder(buildOrderWithFirstLine(order, { unit_price }));
};

const postWithHighDiscount = ({ phoneClient }, order) =>
    phoneClient.postOrder(buildOrderWithFirstLine(order, { discount_pct: HIGH_DISCOUNT_PCT }));

const postOverCreditLimit = ({ phoneClient }, order) => {
    const { qty_base, unit_price } = order.lines[0];
    const multiplier = Math.floor(order.customer.credit_limit / (qty_base * unit_price)) + 1;
    return phoneClient.postOrder(
        buildOrderWithFirstLine(order, { qty_base: qty_base * multiplier }),
    );
};

const postWithInactiveProduct = ({ phoneClient }, order) => {
    const item = order.customer.priceList.items.find(({ product }) => !product.active);
    const line = { ...item, qty_base: item.product.units_per_large };
    return phoneClient.postOrder(buildOrderWithFirstLine(order, line));
};

const postCancelled = ({ phoneClient }, order) =>
    phoneClient.postOrder(buildOrder({ ...order, status: OrderStatus.CANCELLED, revision: 2 }));

/** The phone cancels an order that has already synced, and the office voids it. */
const postAndVoid = async ({ phoneClient, adminClient }, order) => {
    const storedOrder = await phoneClient.postOrder(buildOrder(order));
    await postCancelled({ phoneClient }, { ...order, id: storedOrder.id });
    await adminClient.voidOrder(storedOrder, "The shop phoned to cancel before delivery.");
};

const EXCEPTIONS = [
    { daysAgo: 0, salespersonCode: "S02", postOrder: postAtOldPrice },
    { daysAgo: 0, salespersonCode: "S03", postOrder: postOverCreditLimit },
    { daysAgo: 0, salespersonCode: "S04", postOrder: postWithInactiveProduct },
    { daysAgo: 1, salespersonCode: "S02", postOrder: postCancelled },
    { daysAgo: 1, salespersonCode: "S03", postOrder: postAndVoid },
    { daysAgo: 1, salespersonCode: "S05", postOrder: postWithHighDiscount },
    { daysAgo: 3, salespersonCode: "S05", postOrder: postWithInactiveProduct },
    { daysAgo: 6, salespersonCode: "S04", postOrder: postOverCreditLimit },
    { daysAgo: 9, salespersonCode: "S01", postOrder: postAndVoid },
    { daysAgo: 12, salespersonCode: "S03", postOrder: postCancelled },
    { daysAgo: 16, salespersonCode: "S05", postOrder: postAtOldPrice },
];

export const postRegularOrder = ({ phoneClient }, order) =>
    phoneClient.postOrder(buildOrder(order));

/** Returns the exception that applies to the last order of `salesperson` on `workday`, if any. */
export const findOrderException = (salesperson, workday) =>
    EXCEPTIONS.find(
        ({ daysAgo, salespersonCode }) =>
            daysAgo === workday.daysAgo && salespersonCode === salesperson.code,
    );
