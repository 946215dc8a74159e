import { ORDER_FLAG_LABELS, OrderFlag } from "@sambang/domain/orderFlags";
import { StatusBadge } from "../../Components/StatusBadge.jsx";

export const getFlagTone = flag => (flag === OrderFlag.CANCEL_REQUESTED ? "error" : "warning");

export const FlagBadge = ({ flag }) => (
    <StatusBadge tone={getFlagTone(flag)}>{ORDER_FLAG_LABELS[flag]}</StatusBadge>
);
