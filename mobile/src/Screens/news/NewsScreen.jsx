import { StyleSheet } from "react-native";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { SyncedList } from "../../Components/SyncedList.jsx";
import { SyncNowButton } from "../../Components/SyncNowButton.jsx";
import { spacing } from "../../Config/theme.js";
import { useToday } from "../../Hooks/useToday.js";
import { NewsRow } from "./NewsRow.jsx";
import { useRecentNews } from "./useRecentNews.js";

export const NewsScreen = () => {
    const news = useRecentNews();
    const today = useToday();
    const hasNewsToday = news[0]?.publish_date === today;

    return (
        <Screen title="News" hasAd>
            <SyncedList
                data={news}
                renderItem={({ item }) => <NewsRow item={item} today={today} />}
                ListHeaderComponent={
                    hasNewsToday ? null : <Notice message="No news today" style={styles.notice} />
                }
                emptyState={
                    <EmptyState
                        icon="newspaper-variant-outline"
                        title="No news today"
                        message="Messages from your office appear here."
                    >
                        <SyncNowButton />
                    </EmptyState>
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    notice: { marginBottom: spacing.sm },
});
