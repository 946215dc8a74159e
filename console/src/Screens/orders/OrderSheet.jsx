import { Box, SimpleGrid, Text } from "@mantine/core";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { CustomerDetails } from "./CustomerDetails.jsx";
import { OrderLineTable } from "./OrderLineTable.jsx";
import { OrderNotices } from "./OrderNotices.jsx";
import { OrderTotals } from "./OrderTotals.jsx";
import { PrintSheet } from "./PrintLayout.jsx";

const LabelledValue = ({ label, children }) => (
    <Box style={{ whiteSpace: "pre-wrap" }}>
        <Text size="xs" c="dimmed">
            {label}
        </Text>
        {children}
    </Box>
);

export const OrderSheet = ({ order }) => {
    const { formatDateTime } = useDates();
    return (
        <PrintSheet
            title={order.order_reference}
            caption={`Sales order · ${formatDateTime(order.ordered_at)}`}
        >
            <SimpleGrid cols={2}>
                <LabelledValue label="Customer">
                    <CustomerDetails order={order} />
                </LabelledValue>
                <LabelledValue label="Salesperson">
                    <NameWithCode name={order.salesperson_name} code={order.salesperson_code} />
                </LabelledValue>
            </SimpleGrid>
            {order.visit_note && (
                <LabelledValue label="Visit note">{order.visit_note}</LabelledValue>
            )}
            <OrderNotices order={order} />
            <div>
                <OrderLineTable order={order} />
                <OrderTotals order={order} />
            </div>
        </PrintSheet>
    );
};
