import { ORDER_FLAG_LABELS } from "@sambang/domain/orderFlags";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { Notice } from "../../Components/Notice.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { explainFlag } from "./explainFlag.js";
import { getFlagTone } from "./FlagBadge.jsx";

/** Explains why `order` does not count, and each of its flags. */
export const OrderNotices = ({ order }) => {
    const { formatDateTime } = useDates();
    return (
        <>
            {order.voided_at && (
                <Notice tone="error" title={`Voided on ${formatDateTime(order.voided_at)}`}>
                    <div>Reason: {order.void_reason}</div>
                    {order.exported_at && (
                        <div>
                            This order had already been exported. Cancel it in your accounting
                            software too.
                        </div>
                    )}
                </Notice>
            )}
            {order.status === OrderStatus.REJECTED && (
                <Notice tone="error" title="Rejected">
                    {order.reject_reason} {order.salesperson_name} can correct the order on the
                    phone and send it again.
                </Notice>
            )}
            {order.status === OrderStatus.CANCELLED && (
                <Notice tone="neutral" title="Cancelled on the phone">
                    This order is not in totals or exports.
                </Notice>
            )}
            {!order.voided_at &&
                order.flags.map(flag => (
                    <Notice key={flag} tone={getFlagTone(flag)} title={ORDER_FLAG_LABELS[flag]}>
                        {explainFlag(order, flag).map((cause, index) => (
                            <div key={index}>{cause}</div>
                        ))}
                    </Notice>
                ))}
        </>
    );
};
