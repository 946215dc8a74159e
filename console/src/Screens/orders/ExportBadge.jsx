import { mdiCheck } from "@mdi/js";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { isCountedOrder } from "./orderStatuses.js";

export const ExportBadge = ({ order }) => {
    if (order.export_batch_id) {
        return <StatusBadge icon={mdiCheck}>Exported</StatusBadge>;
    }
    return isCountedOrder(order) && <StatusBadge tone="info">New</StatusBadge>;
};
