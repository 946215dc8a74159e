import { buildOrder, buildVisit, DEFAULT_UNIT_PRICE } from "./builders.js";
import { activatePhoneClient } from "./phoneClient.js";
import { createCompany } from "./testCompany.js";

/**
 * Activates the salesperson of `company`, and adds functions that post an order in each state. They
 * take buildOrder's values, and return the order merged with the server's result.
 */
export const addOrderBuilders = async company => {
    const { adminClient, priceList, customer, product, salesperson } = company;
    const phoneClient = await activatePhoneClient(adminClient, salesperson);
    let orderCount = 0;

    const createPricedProduct = async ({ unit_price = DEFAULT_UNIT_PRICE, ...values } = {}) => {
        const pricedProduct = await adminClient.createProduct(values);
        await adminClient.setPrice(priceList, pricedProduct, unit_price);
        return pricedProduct;
    };

    const postOrder = async values => {
        orderCount += 1;
        const number = `SP-20270108-${String(orderCount).padStart(3, "0")}`;
        const order = buildOrder({ customer, product, number, ...values });
        return { ...order, ...(await phoneClient.postOrder(order)) };
    };

    return {
        ...company,
        phoneClient,
        createPricedProduct,
        postOrder,
        /** The order is flagged `price_mismatch`: Rp 11,000 against a list price of Rp 12,500. */
        postFlaggedOrder: values =>
            postOrder({ lines: [{ product, unit_price: 11_000 }], ...values }),
        postCancelledOrder: () => postOrder({ status: "cancelled" }),
        postRejectedOrder: async () =>
            postOrder({ product: await createPricedProduct({ name: "Teh Celup", active: false }) }),
        postVoidedOrder: async () => adminClient.voidOrder(await postOrder(), "Entered twice"),
        postOrderWithNote: async (note, values) => {
            const visit = buildVisit({ customer, outcome: "ordered", note });
            await phoneClient.postVisit(visit);
            return postOrder({ visit_id: visit.id, ...values });
        },
        createExportBatch: body => adminClient.post("/admin/export-batches", body),
    };
};

export const createOrderCompany = async (serverUrl, registration) =>
    addOrderBuilders(await createCompany(serverUrl, registration));
