import { formatCount } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { LabelledValue } from "../../Components/LabelledValue.jsx";
import { SyncNowButton } from "../../Components/SyncNowButton.jsx";
import { spacing } from "../../Config/theme.js";
import { formatDayAndTime } from "../../Formats/dates.js";
import { SYNC_FAILURE_TEXTS } from "../../Formats/failures.js";
import { useSyncStatus } from "../../Hooks/useAccount.js";
import { usePendingCounts } from "../../Hooks/usePendingCounts.js";
import { useToday } from "../../Hooks/useToday.js";

const formatPendingCounts = ({ pendingOrderCount, pendingVisitCount }) => {
    const texts = [
        pendingOrderCount > 0 && formatCount(pendingOrderCount, "order"),
        pendingVisitCount > 0 && formatCount(pendingVisitCount, "visit"),
    ];
    return texts.filter(Boolean).join(", ") || "Nothing";
};

export const SyncCard = () => {
    const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
    const failure = useSyncStatus(status => status.failure);
    const pendingCounts = usePendingCounts();
    const today = useToday();

    return (
        <Card style={styles.card}>
            <LabelledValue label="Last sync" value={formatDayAndTime(lastSyncAt, today)} />
            <LabelledValue label="Waiting to sync" value={formatPendingCounts(pendingCounts)} />
            {failure && (
                <LabelledValue label="Last try" value={SYNC_FAILURE_TEXTS[failure].title} />
            )}
            <SyncNowButton variant="primary" />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});
