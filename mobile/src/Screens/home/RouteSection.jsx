import { useNavigation } from "@react-navigation/native";
import { formatNumber } from "@sambang/domain/formats";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { ListItem } from "../../Components/ListItem.jsx";
import { ProgressBar } from "../../Components/ProgressBar.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { Touchable } from "../../Components/Touchable.jsx";
import { sizes, spacing } from "../../Config/theme.js";
import { searchCustomers } from "../../Stores/searchIndex.js";
import { groupRouteCustomers } from "../customers/routeSelectors.js";
import { useOpenCustomer } from "../customers/useOpenCustomer.js";
import { useVisitContext } from "../customers/useVisitContext.js";

const MIN_TALL_WINDOW_HEIGHT = 800;

const NextCustomer = ({ customer, isFirst }) => {
    const openCustomer = useOpenCustomer(customer);
    return (
        <Touchable onPress={openCustomer} style={styles.touchTarget}>
            <ListItem
                icon="storefront-outline"
                tone={isFirst ? "info" : "neutral"}
                title={customer.name}
                caption={[isFirst && "Next", customer.address].filter(Boolean).join(" · ")}
                hasChevron
            />
        </Touchable>
    );
};

const RouteProgress = ({ visiting, remaining, visited }) => {
    // On a short screen, more rows would push the latest news out of view.
    const nextCustomerCount = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 4 : 2;
    const visitedCount = visiting.length + visited.length;
    const routeSize = visitedCount + remaining.length;

    if (routeSize === 0) {
        return (
            <ListItem
                icon="calendar-blank-outline"
                title="No route today"
                caption="You can still visit any customer."
            />
        );
    }
    return (
        <>
            <Row gap="md">
                <ProgressBar
                    label="Today's route"
                    fraction={visitedCount / routeSize}
                    tone="success"
                    style={styles.progressBar}
                />
                <Text variant="caption" color="secondary">
                    {formatNumber(visitedCount)} of {formatNumber(routeSize)} visited
                </Text>
            </Row>
            {remaining.slice(0, nextCustomerCount).map((customer, index) => (
                <NextCustomer key={customer.id} customer={customer} isFirst={index === 0} />
            ))}
            {visited.length === routeSize && (
                <ListItem
                    icon="flag-checkered"
                    tone="success"
                    title="Route complete"
                    caption="Every customer has been visited."
                />
            )}
        </>
    );
};

export const RouteSection = ({ customers }) => {
    const navigation = useNavigation();
    const visitContext = useVisitContext();
    const route = useMemo(
        () => groupRouteCustomers(searchCustomers(customers, ""), visitContext),
        [customers, visitContext],
    );

    return (
        <>
            <Row style={styles.titleRow}>
                <Text role="heading" variant="label">
                    Today&apos;s route
                </Text>
                <Touchable
                    onPress={() => navigation.navigate("Customers", {})}
                    style={styles.touchTarget}
                >
                    <Text variant="small" weight="medium" color="link" align="right">
                        See all
                    </Text>
                </Touchable>
            </Row>
            <Card style={styles.card}>
                <RouteProgress {...route} />
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    // The link's touch target fills the gaps above and below the title.
    titleRow: { marginVertical: -spacing.sm },
    touchTarget: {
        justifyContent: "center",
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
    },
    card: { gap: spacing.sm },
    progressBar: { flex: 1 },
});
