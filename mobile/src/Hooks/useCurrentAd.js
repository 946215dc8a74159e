import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useAccount, useRecords, useSyncStatus } from "./useAccount.js";
import { useToday } from "./useToday.js";

/**
 * Returns one of today's ads, or undefined, and moves to the next each time the screen is left.
 * `skipAd` leaves the ad out until the next sync.
 */
export const useCurrentAd = () => {
    const ads = useRecords(useAccount().adStore);
    const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
    const today = useToday();
    const [viewCount, setViewCount] = useState(0);
    const [syncTimesBySkippedId, setSyncTimesBySkippedId] = useState({});

    useFocusEffect(useCallback(() => () => setViewCount(count => count + 1), []));

    const currentAds = [...ads.values()]
        .filter(({ start_date, end_date }) => start_date <= today && today <= end_date)
        .filter(({ id }) => syncTimesBySkippedId[id] !== lastSyncAt);
    const ad = currentAds[viewCount % currentAds.length];

    return {
        ad,
        skipAd: () => setSyncTimesBySkippedId({ ...syncTimesBySkippedId, [ad.id]: lastSyncAt }),
    };
};
