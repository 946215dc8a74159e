/** The `ariaLabels` of a Mantine calendar, whose arrow buttons have no names by default. */
export const CALENDAR_LABELS = {
    previousMonth: "Previous month",
    nextMonth: "Next month",
    previousYear: "Previous year",
    nextYear: "Next year",
    previousDecade: "Previous decade",
    nextDecade: "Next decade",
};
