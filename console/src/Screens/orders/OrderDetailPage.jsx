import { Button, Flex, Stack, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiCancel } from "@mdi/js";
import { formatCount, formatMoney } from "@sambang/domain/formats";
import { useLocation, useParams } from "react-router";
import { AUTO_REFRESH, useApiQuery } from "../../Api/queries.js";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { RecordPageFallback } from "../errors/RecordPageFallback.jsx";
import { CustomerDetails } from "./CustomerDetails.jsx";
import { ExportBadge } from "./ExportBadge.jsx";
import { OrderHistory } from "./OrderHistory.jsx";
import { OrderLineTable } from "./OrderLineTable.jsx";
import { OrderNotices } from "./OrderNotices.jsx";
import { getOrderStatus, isCountedOrder } from "./orderStatuses.js";
import { OrderTotals } from "./OrderTotals.jsx";
import { PrintLink } from "./PrintLink.jsx";

const VoidOrderDialog = createLazyComponent(
    () => import("./VoidOrderDialog.jsx"),
    "VoidOrderDialog",
);

const OrderHeader = ({ order, parent }) => {
    const { state } = useLocation();
    const [isVoiding, voidDialog] = useDisclosure(false);
    const { label, tone, icon } = getOrderStatus(order);
    const badges = (
        <Flex gap="xs">
            <StatusBadge tone={tone} icon={icon}>
                {label}
            </StatusBadge>
            <ExportBadge order={order} />
        </Flex>
    );
    return (
        <>
            <PageHeader
                title={order.order_reference}
                subtitle={`${order.customer_name} · ${formatMoney(order.grand_total)}`}
                parent={parent}
                badge={badges}
            >
                <PrintLink search={`?id=${order.id}`} state={state} />
                {isCountedOrder(order) && (
                    <Button
                        variant="outline"
                        color="red"
                        leftSection={<Icon path={mdiCancel} />}
                        onClick={voidDialog.open}
                    >
                        Void order
                    </Button>
                )}
            </PageHeader>
            {isVoiding && <VoidOrderDialog order={order} onClose={voidDialog.close} />}
        </>
    );
};

const OrderCards = ({ order }) => (
    <Flex gap="md" direction={{ base: "column", lg: "row" }} style={{ overflowWrap: "anywhere" }}>
        <Stack flex={1} miw={0}>
            <OrderNotices order={order} />
            <Card title={formatCount(order.line_count, "line")}>
                <OrderLineTable order={order} />
                <OrderTotals order={order} />
            </Card>
        </Stack>
        <Stack w={{ lg: 300 }}>
            <Card title="Customer">
                <CustomerDetails order={order} />
            </Card>
            {order.visit_note && (
                <Card title="Visit note">
                    <Text size="sm" style={{ whiteSpace: "pre-wrap" }}>
                        {order.visit_note}
                    </Text>
                </Card>
            )}
            <Card title="History">
                <OrderHistory order={order} />
            </Card>
        </Stack>
    </Flex>
);

export const OrderDetailPage = () => {
    const { id } = useParams();
    const { state } = useLocation();
    const query = useApiQuery(`/orders/${encodeURIComponent(id)}`, undefined, AUTO_REFRESH);
    const parent = { label: "Orders", to: `/orders${state?.listSearch ?? ""}` };
    if (!query.data) {
        return <RecordPageFallback title="Order" parent={parent} query={query} />;
    }
    return (
        <>
            <OrderHeader order={query.data} parent={parent} />
            <QueryContent query={query}>{order => <OrderCards order={order} />}</QueryContent>
        </>
    );
};
