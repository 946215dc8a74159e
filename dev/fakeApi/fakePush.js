import { createFieldError } from "@sambang/domain/errors";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { parseOrder } from "@sambang/domain/schemas/order";
import { visitSchema } from "@sambang/domain/schemas/visit";
import { parseInput } from "@sambang/domain/validation";
import { buildOrderRecord } from "@sambang/server/orders/buildOrderRecord";

/** Answers `POST /orders` and `POST /visits`. The server's own rules decide each order's status. */
export const createFakePush = ({ listRows }, salesperson) => {
    const storedOrders = new Map();

    const findCustomer = id => listRows("customers").find(customer => customer.id === id);

    const findOrderMasterData = ({ customer_id, lines }) => {
        const customer = findCustomer(customer_id);
        const products = listRows("products").filter(({ id }) =>
            lines.some(line => line.product_id === id),
        );
        return (
            customer && {
                customer_name: customer.name,
                is_customer_active: customer.active,
                products,
            }
        );
    };

    const buildReference = number => {
        const sequence =
            [...storedOrders.values()].filter(order => order.number === number).length + 1;
        return `${salesperson.code}-${number}${sequence > 1 ? `-${sequence}` : ""}`;
    };

    const receiveOrder = body => {
        const storedResult = storedOrders.get(body?.id)?.result;
        const isResubmission =
            storedResult?.status === OrderStatus.REJECTED && body.revision > storedResult.revision;
        if (storedResult && !isResubmission) {
            return storedResult;
        }
        const order = parseOrder(body);
        const { status, reject_reason } = buildOrderRecord(
            order,
            {},
            findOrderMasterData(order),
        ).header;
        const result = {
            id: order.id,
            revision: order.revision,
            status,
            order_reference: storedResult?.order_reference ?? buildReference(order.number),
            reject_reason,
            synced_at: status === OrderStatus.SYNCED ? new Date().toISOString() : null,
        };
        storedOrders.set(order.id, { number: order.number, result });
        return result;
    };

    const receiveVisit = body => {
        const { id, customer_id } = parseInput(visitSchema, body);
        if (!findCustomer(customer_id)) {
            throw createFieldError("customer_id", "This customer is not in the office's list.");
        }
        return { id, status: "synced" };
    };

    return { receiveOrder, receiveVisit };
};
