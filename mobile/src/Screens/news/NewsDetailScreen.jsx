import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { Divider } from "../../Components/Divider.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { formatLongDate } from "../../Formats/dates.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";

export const NewsDetailScreen = ({ route }) => {
    const { newsId } = route.params;
    const { newsStore, readNewsStore } = useAccount();
    const item = useRecords(newsStore).get(newsId);

    useEffect(() => {
        // If the write fails, the item only shows as unread again after a restart.
        readNewsStore.markAsRead(newsId).catch(() => {});
    }, [readNewsStore, newsId]);

    return (
        <Screen title="News" hasBackButton>
            <ScrollContent>
                {item ? (
                    <Card style={styles.article}>
                        <Text variant="small" color="secondary">
                            {formatLongDate(item.publish_date)}
                        </Text>
                        <Text role="heading" variant="headline">
                            {item.title}
                        </Text>
                        <Divider style={styles.divider} />
                        <Text variant="title" weight="regular" selectable>
                            {item.body}
                        </Text>
                    </Card>
                ) : (
                    <EmptyState
                        icon="newspaper-remove"
                        title="Your office withdrew this news"
                        message="Go back to see the current news."
                    />
                )}
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    article: { gap: spacing.xs, paddingVertical: spacing.lg },
    divider: { marginVertical: spacing.sm },
});
