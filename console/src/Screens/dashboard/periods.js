import { DashboardPeriod } from "@sambang/domain/dashboard";

export const PERIOD_OPTIONS = [
    { value: DashboardPeriod.TODAY, label: "Today" },
    { value: DashboardPeriod.WEEK, label: "This week" },
    { value: DashboardPeriod.MONTH, label: "This month" },
];

/** An unknown `period`, as from an edited address, gives today's option. */
export const getPeriodOption = period =>
    PERIOD_OPTIONS.find(option => option.value === period) ?? PERIOD_OPTIONS[0];

/** Returns "today", "this week" or "this month". */
export const formatPeriod = period => getPeriodOption(period).label.toLowerCase();
