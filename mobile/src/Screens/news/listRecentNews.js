import { NEWS_VISIBLE_DAYS } from "@sambang/domain/news";
import dayjs from "dayjs";
import { formatDateKey } from "../../Formats/dates.js";

const getSortKey = item => `${item.publish_date} ${item.updated_at}`;

/** Returns the items of the Map `news` published in the 30 days up to `today`, newest first. */
export const listRecentNews = (news, today) => {
    const firstDate = formatDateKey(dayjs(today).subtract(NEWS_VISIBLE_DAYS, "day"));
    return [...news.values()]
        .filter(({ publish_date }) => firstDate <= publish_date && publish_date <= today)
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
};
