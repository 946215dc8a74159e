import { formatMoney } from "@sambang/domain/formats";
import { HISTORY_ORDER_COUNT } from "@sambang/domain/limits";
import { VISIT_DAY_NAMES } from "@sambang/domain/visits";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../Components/Badge.jsx";
import { Card } from "../../Components/Card.jsx";
import { Divider } from "../../Components/Divider.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Row } from "../../Components/Row.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { SectionTitle } from "../../Components/SectionTitle.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { OrderWithoutVisitButton } from "../orders/OrderWithoutVisitButton.jsx";
import { StartVisitButton } from "../visits/StartVisitButton.jsx";
import { ContactCard } from "./ContactCard.jsx";
import { describeLastVisit, getVisitState } from "./describeLastVisit.js";
import { LastOrdersCard } from "./LastOrdersCard.jsx";
import { UnfinishedOrderNotices } from "./UnfinishedOrderNotices.jsx";
import { useVisitContext } from "./useVisitContext.js";

const formatSubtitle = ({ code, visit_day }) =>
    visit_day === null ? code : `${code} · ${VISIT_DAY_NAMES[visit_day]} route`;

const formatCreditLimit = ({ credit_limit }) =>
    credit_limit === null ? "No limit" : formatMoney(credit_limit);

const TermCard = ({ label, value }) => (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.term}>
        <Text variant="caption" color="secondary">
            {label}
        </Text>
        <Text variant="label">{value}</Text>
    </Card>
);

export const CustomerDetailScreen = ({ route }) => {
    const { customerStore, priceListStore } = useAccount();
    const customer = useRecords(customerStore).get(route.params.customerId);
    const priceLists = useRecords(priceListStore);
    const visitContext = useVisitContext();

    if (!customer) {
        return (
            <Screen title="Customer" hasBackButton>
                <EmptyState
                    icon="store-off-outline"
                    title="This customer is no longer on your list"
                    message="Your office deactivated it or gave it to another salesperson. The orders you took are under Orders."
                />
            </Screen>
        );
    }

    const lastVisit = describeLastVisit(getVisitState(customer, visitContext));

    return (
        <Screen
            title={customer.name}
            maxTitleLines={3}
            subtitle={formatSubtitle(customer)}
            hasBackButton
            footer={
                <Row align="stretch">
                    <OrderWithoutVisitButton customer={customer} style={styles.action} />
                    <StartVisitButton customer={customer} style={styles.action} />
                </Row>
            }
        >
            <ScrollContent>
                <UnfinishedOrderNotices customer={customer} />
                <ContactCard customer={customer}>
                    <Divider style={styles.divider} />
                    <Row canWrap>
                        <Text variant="small" color="secondary">
                            {lastVisit.text}
                        </Text>
                        {lastVisit.status && <Badge {...lastVisit.status} />}
                    </Row>
                </ContactCard>
                <View style={styles.wrappingRow}>
                    <TermCard
                        label="Price list"
                        value={priceLists.get(customer.price_list_id)?.name ?? "Not synced yet"}
                    />
                    <TermCard label="Credit limit" value={formatCreditLimit(customer)} />
                </View>
                <SectionTitle title={`Last ${HISTORY_ORDER_COUNT} orders`} />
                <LastOrdersCard customer={customer} today={visitContext.today} />
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    divider: { marginVertical: spacing.sm },
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flex: 1 },
    term: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
