import { MAX_ORDER_LINES } from "@sambang/domain/limits";
import { canEditOrder } from "@sambang/domain/orderStatus";
import { discountPctField, qtyBaseField } from "@sambang/domain/schemas/fields";
import { calculateOrderTotals } from "@sambang/domain/totals";
import Joi from "joi";
import { createStore } from "zustand/vanilla";
import { buildCustomerSnapshot, buildDraftOrder } from "./buildDraftOrder.js";
import {
    buildLine,
    copyLines,
    findProductWarning,
    repriceLines,
    updateLineTotal,
} from "./orderLines.js";
import { findOrderCustomer, relinkLines } from "./recreatedRecords.js";
import { parseRuleInput, RuleError } from "./RuleError.js";

const lineValuesSchema = Joi.object({
    qty_base: qtyBaseField.required(),
    discount_pct: discountPctField,
});

const INITIAL_STATE = { order: null, priceChanges: [], omittedLines: [], hasSaveFailed: false };

const replaceLines = (order, lines) => ({ ...order, lines, ...calculateOrderTotals(lines) });

/**
 * Holds the order that is being edited. A line change shows at once and is saved in the background.
 * `priceChanges` and `omittedLines` describe what opening the order changed.
 */
export const createDraftStore = ({ stores, clock, generateId, salespersonId }) => {
    const { orderStore, customerStore, productStore, getPriceStore } = stores;
    const store = createStore(() => INITIAL_STATE);
    const getOrder = () => store.getState().order;

    const getCatalogue = ({ price_list_id }) => ({
        products: productStore.getState().records,
        prices: getPriceStore(price_list_id).getState().records,
    });

    const loadCatalogue = async order => {
        await Promise.all([
            productStore.loadRecords(),
            getPriceStore(order.price_list_id).loadRecords(),
        ]);
        return getCatalogue(order);
    };

    /**
     * Returns whether the order is in storage. A draft without lines is deleted. A rejected order
     * keeps its last stored line, because its cancellation needs one.
     */
    const saveOrder = async () => {
        const order = getOrder();
        try {
            await (order.lines.length > 0
                ? orderStore.saveEditedOrder(order)
                : orderStore.deleteDraft(order.id));
            store.setState({ hasSaveFailed: false });
            return true;
        } catch {
            store.setState({ hasSaveFailed: true });
            return false;
        }
    };

    /** Opens a new draft, filled with a copy of `sourceLines` when repeating an order. */
    const openNewOrder = async ({ customer, visitId, sourceLines = [] }) => {
        const order = buildDraftOrder({
            id: generateId(),
            salespersonId,
            customer,
            visitId,
            now: clock.now(),
        });
        const { lines, omittedLines } = copyLines(
            sourceLines,
            await loadCatalogue(order),
            generateId,
        );
        store.setState({ ...INITIAL_STATE, order: replaceLines(order, lines), omittedLines });
        await saveOrder();
    };

    /** Opens a draft or rejected order at the current prices. */
    const openStoredOrder = async id => {
        const storedOrder = orderStore.getRecord(id);
        if (!storedOrder || !canEditOrder(storedOrder)) {
            throw new RuleError("This order can no longer be edited.");
        }
        const customer = findOrderCustomer(storedOrder, customerStore.getState().records);
        const order = customer
            ? { ...storedOrder, ...buildCustomerSnapshot(customer) }
            : storedOrder;
        const catalogue = await loadCatalogue(order);
        const { lines, priceChanges } = repriceLines(
            relinkLines(order.lines, catalogue.products),
            catalogue,
        );
        store.setState({ ...INITIAL_STATE, order: replaceLines(order, lines), priceChanges });
        await saveOrder();
    };

    const changeLines = lines => {
        if (lines.length > MAX_ORDER_LINES) {
            throw new RuleError(
                `An order holds at most ${MAX_ORDER_LINES} products. Submit it and start another.`,
            );
        }
        store.setState({ order: replaceLines(getOrder(), lines) });
        saveOrder();
    };

    const findLineIndex = productId =>
        getOrder().lines.findIndex(line => line.product_id === productId);

    const addLine = (product_id, values) => {
        const catalogue = getCatalogue(getOrder());
        const warning = findProductWarning(product_id, catalogue);
        if (warning) {
            throw new RuleError(warning);
        }
        changeLines([
            ...getOrder().lines,
            buildLine({ id: generateId(), product_id, ...values }, catalogue),
        ]);
    };

    /** Sets a product's `qty_base` and, optionally, `discount_pct`. Adds its line when it has none. */
    const setLine = (productId, input) => {
        const values = parseRuleInput(lineValuesSchema, input);
        const index = findLineIndex(productId);
        if (index === -1) {
            addLine(productId, values);
            return;
        }
        const lines = [...getOrder().lines];
        lines[index] = updateLineTotal({ ...lines[index], ...values });
        changeLines(lines);
    };

    /** Removes a product's line, and returns a function that puts it back at its index. */
    const removeLine = productId => {
        const { id, lines } = getOrder();
        const index = findLineIndex(productId);
        changeLines(lines.filter(line => line.product_id !== productId));
        return () => {
            if (index !== -1 && getOrder().id === id && findLineIndex(productId) === -1) {
                const restoredLines = [...getOrder().lines];
                restoredLines.splice(index, 0, lines[index]);
                changeLines(restoredLines);
            }
        };
    };

    /** Returns the queued order once it is in storage. On failure the draft stays as it is. */
    const submitOrder = async () => {
        if (getOrder().lines.length === 0) {
            throw new RuleError("Add at least one product.");
        }
        return orderStore.submitOrder(getOrder());
    };

    return { ...store, openNewOrder, openStoredOrder, setLine, removeLine, saveOrder, submitOrder };
};
