import { useMemo } from "react";
import { useStore } from "zustand";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useToday } from "../../Hooks/useToday.js";
import { listRecentNews } from "./listRecentNews.js";

/** Returns the news that the app shows, newest first, each item with `isUnread`. */
export const useRecentNews = () => {
    const { newsStore, readNewsStore } = useAccount();
    const news = useRecords(newsStore);
    const readIds = useStore(readNewsStore, state => state.readIds);
    const today = useToday();

    return useMemo(
        () =>
            listRecentNews(news, today).map(item => ({ ...item, isUnread: !readIds.has(item.id) })),
        [news, readIds, today],
    );
};
