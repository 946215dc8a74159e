/** Phones list a news item until this many days after its `publish_date`. */
export const NEWS_VISIBLE_DAYS = 30;
