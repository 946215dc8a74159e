import { formatMoney } from "@sambang/domain/formats";
import classes from "./OrderTotals.module.css";

export const OrderTotals = ({ order }) => (
    <dl className={classes.totals}>
        <dt>Subtotal</dt>
        <dd>{formatMoney(order.subtotal)}</dd>
        <dt>Discount</dt>
        <dd>
            {order.discount_total > 0 && "− "}
            {formatMoney(order.discount_total)}
        </dd>
        <dt>Tax</dt>
        <dd>{formatMoney(order.tax_total)}</dd>
        <dt className={classes.grandTotal}>Grand total</dt>
        <dd className={classes.grandTotal}>{formatMoney(order.grand_total)}</dd>
    </dl>
);
