import { canCancelOrder, canEditOrder } from "@sambang/domain/orderStatus";
import { NO_ORDER_REASONS } from "@sambang/domain/visits";
import { isVisitOpen } from "@sambang/mobile/src/Stores/visitStore.js";
import { selectItem } from "./scenarios.js";

const selectCustomer = ({ customerStore }, index) =>
    selectItem([...customerStore.getState().records.values()], index);

const takeOrder = async (account, { customer, visitId, lines }) => {
    const { draftStore, productStore, getPriceStore } = account;
    await draftStore.openNewOrder({ customer, visitId });
    const prices = getPriceStore(customer.price_list_id).getState().records;
    const productIds = [...prices.keys()].filter(id => productStore.getState().records.has(id));
    for (const { productIndex, ...values } of lines) {
        draftStore.setLine(selectItem(productIds, productIndex), values);
    }
    await draftStore.submitOrder();
};

/** What a salesperson does. Each action takes `({ account, dependencies }, step)`. */
export const PHONE_ACTIONS = {
    takeOrders: async ({ account }, { orders }) => {
        for (const { customerIndex, lines } of orders) {
            const customer = selectCustomer(account, customerIndex);
            if (customer) {
                await takeOrder(account, { customer, lines });
            }
        }
    },

    visitCustomer: async ({ account }, { index, order }) => {
        const { visitStore } = account;
        const reason = selectItem(NO_ORDER_REASONS, index);
        const openVisit = visitStore.listRecords().find(isVisitOpen);
        if (openVisit) {
            await visitStore.endVisit(openVisit.id, reason);
        }
        const customer = selectCustomer(account, index);
        if (customer) {
            const visit = await visitStore.startVisit(customer);
            if (order) {
                await takeOrder(account, { customer, visitId: visit.id, lines: order.lines });
            }
            await visitStore.endVisit(visit.id, reason);
        }
    },

    cancelOrder: async ({ account: { orderStore } }, { index }) => {
        const order = selectItem(orderStore.listRecords().filter(canCancelOrder), index);
        if (order) {
            await orderStore.cancelOrder(order.id);
        }
    },

    /** Submits a rejected order, or a draft that a fault interrupted, with another quantity. */
    resubmitOrder: async ({ account: { orderStore, draftStore, productStore } }, { index }) => {
        const order = selectItem(orderStore.listRecords().filter(canEditOrder), index);
        if (!order) {
            return;
        }
        await draftStore.openStoredOrder(order.id);
        for (const { product_id, qty_base } of order.lines) {
            if (productStore.getState().records.has(product_id)) {
                draftStore.setLine(product_id, { qty_base: qty_base + 1 });
            } else {
                draftStore.removeLine(product_id);
            }
        }
        await draftStore.submitOrder();
    },

    syncNow: ({ account }) => account.sync.syncNow(),

    signOut: ({ account }) => account.signOut(),

    setConnection: ({ dependencies }, { isConnected }) =>
        dependencies.networkStatus.setConnected(isConnected),

    setClock: ({ dependencies: { clock } }, { errorMs }) =>
        clock.advanceTime(Date.now() + errorMs - clock.now()),
};
