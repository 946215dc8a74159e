import { formatNumber } from "@sambang/domain/formats";
import { useSyncStatus } from "../Hooks/useAccount.js";
import { usePendingCounts } from "../Hooks/usePendingCounts.js";
import { Badge } from "./Badge.jsx";

export const OfflineChip = ({ style }) => {
    const isOffline = useSyncStatus(status => status.isOffline);
    const { pendingOrderCount, pendingVisitCount } = usePendingCounts();

    if (!isOffline) {
        return null;
    }
    const pendingCount = pendingOrderCount + pendingVisitCount;
    const label = pendingCount > 0 ? `Offline · ${formatNumber(pendingCount)} pending` : "Offline";
    return <Badge label={label} icon="cloud-off-outline" tone="neutral" style={style} />;
};
