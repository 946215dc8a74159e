// A restored database lacks the customers and products that were created after its backup. When the
// office enters them again they get new ids, so an order finds them by code and name.

const findRecord = (records, isMatch) => [...records.values()].find(isMatch);

/** Returns the customer of `order` from the Map `customers`, or undefined. */
export const findOrderCustomer = (order, customers) =>
    customers.get(order.customer_id) ??
    findRecord(
        customers,
        ({ code, name }) => code === order.customer_code && name === order.customer_name,
    );

/** Returns `lines` with the current id of each product that was entered again. */
export const relinkLines = (lines, products) =>
    lines.map(line => {
        if (products.has(line.product_id)) {
            return line;
        }
        const product = findRecord(
            products,
            ({ sku, name }) => sku === line.sku && name === line.product_name,
        );
        const isUnused = product && lines.every(({ product_id }) => product_id !== product.id);
        return isUnused ? { ...line, product_id: product.id } : line;
    });
