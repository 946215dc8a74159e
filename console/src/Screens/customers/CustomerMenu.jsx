import { mdiClipboardTextOutline } from "@mdi/js";
import { useNavigate } from "react-router";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";

export const CustomerMenu = ({ customer, onEdit }) => {
    const navigate = useNavigate();
    const ordersItem = {
        label: "See orders",
        icon: mdiClipboardTextOutline,
        onClick: () => navigate(`/orders?dates=all&customer_id=${customer.id}`),
    };
    return (
        <RecordMenu
            path="/customers"
            record={customer}
            onEdit={onEdit}
            extraItems={[ordersItem]}
            deactivationText="This customer leaves the phones at their next sync, and its unsent orders will be rejected. Its past orders and visits stay, and you can reactivate it at any time."
        />
    );
};
