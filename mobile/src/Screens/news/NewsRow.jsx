import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Badge } from "../../Components/Badge.jsx";
import { Card } from "../../Components/Card.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { formatDay } from "../../Formats/dates.js";

// More than two lines can show. Laying out a whole body would slow the list.
const PREVIEW_LENGTH = 200;

export const NewsRow = ({ item, today }) => {
    const navigation = useNavigation();
    return (
        <Card
            onPress={() => navigation.navigate("NewsDetail", { newsId: item.id })}
            style={styles.card}
        >
            <Row>
                <Text variant="caption" color="secondary">
                    {formatDay(item.publish_date, today)}
                </Text>
                {item.isUnread && <Badge label="New" style={styles.badge} />}
            </Row>
            <Text variant="title" weight={item.isUnread ? "bold" : "regular"} numberOfLines={3}>
                {item.title}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
                {item.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, " ")}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    // The row keeps its height when the badge goes.
    badge: { marginVertical: -spacing.xs },
});
