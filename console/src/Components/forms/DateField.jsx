import "@mantine/dates/styles.layer.css";
import { DatePickerInput } from "@mantine/dates";
import { mdiCalendarMonthOutline } from "@mdi/js";
import { CALENDAR_LABELS } from "../calendarLabels.js";
import { Icon } from "../Icon.jsx";
import { ValueField } from "./ValueField.jsx";

/** Holds an ISO date. */
export const DateField = props => (
    <ValueField
        component={DatePickerInput}
        valueFormat="D MMM YYYY"
        size="md"
        popoverProps={{ shadow: "md" }}
        ariaLabels={CALENDAR_LABELS}
        weekendDays={[]}
        hideOutsideDates
        leftSection={<Icon path={mdiCalendarMonthOutline} />}
        leftSectionPointerEvents="none"
        {...props}
    />
);
