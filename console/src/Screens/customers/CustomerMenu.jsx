import { mdiClipboardTextOutline } from "@mdi/js";
import { memo } from "react";
import { useNavigate } from "react-router";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";
import { buildOrderListPath } from "../../Routes/listPaths.js";

// Without memo, ticking one checkbox renders the menu of every row again.
export const CustomerMenu = memo(({ customer, onEdit }) => {
    const navigate = useNavigate();
    const ordersItem = {
        label: "See orders",
        icon: mdiClipboardTextOutline,
        onClick: () => navigate(buildOrderListPath({ dates: "all", customer_id: customer.id })),
    };
    return (
        <RecordMenu
            path="/customers"
            record={customer}
            onEdit={() => onEdit(customer)}
            extraItems={[ordersItem]}
            deactivationText="This customer leaves the phones at their next sync, and its unsent orders will be rejected. Its past orders and visits stay, and you can reactivate it at any time."
        />
    );
});
CustomerMenu.displayName = "CustomerMenu";
