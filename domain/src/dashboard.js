export const DashboardPeriod = { TODAY: "today", WEEK: "week", MONTH: "month" };

// The office cannot dismiss a rejected order whose phone is lost, or a cancellation request that it
// declines, so both leave "Needs attention" after this many days.
export const ATTENTION_DAY_COUNT = 7;

// An open app syncs every 15 minutes; this allows for a lunch break or a drive without signal.
export const SYNC_OVERDUE_HOURS = 2;
