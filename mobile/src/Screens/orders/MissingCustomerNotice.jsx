import { Notice } from "../../Components/Notice.jsx";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";

/** Warns when the customer of an editable `order` was deactivated or moved to another salesperson. */
export const MissingCustomerNotice = ({ order, style }) => {
    const customers = useRecords(useAccount().customerStore);

    if (customers.has(order.customer_id)) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            title="This customer is no longer on your list."
            message="The office may reject this order."
            style={style}
        />
    );
};
