import { Text } from "@mantine/core";
import { NameWithCode } from "../../Components/NameWithCode.jsx";

export const CustomerDetails = ({ order }) => (
    <>
        <NameWithCode name={order.customer_name} code={order.customer_code} />
        <Text size="sm" c="dimmed">
            {order.customer_address}
        </Text>
        <Text size="sm" c="dimmed">
            {order.customer_phone}
        </Text>
    </>
);
