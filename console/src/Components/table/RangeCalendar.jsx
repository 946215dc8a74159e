import "@mantine/dates/styles.layer.css";
import { Text } from "@mantine/core";
import { DatePicker } from "@mantine/dates";
import dayjs from "dayjs";
import { useState } from "react";
import { CALENDAR_LABELS } from "../calendarLabels.js";

/** The first click calls `onChange` with that day. The second calls `onComplete` with the range. */
export const RangeCalendar = ({ from, to, today, onChange, onComplete }) => {
    const [firstDate, setFirstDate] = useState(null);
    const isClosedRange = dayjs(from).isValid() && dayjs(to).isValid();
    const selectedRange = isClosedRange ? [from, to] : [null, null];

    const selectDates = ([startDate, endDate]) => {
        if (endDate) {
            onComplete({ from: startDate, to: endDate });
        } else {
            setFirstDate(startDate);
            onChange({ from: startDate, to: startDate });
        }
    };

    return (
        <>
            <DatePicker
                type="range"
                allowSingleDateInRange
                ariaLabels={CALENDAR_LABELS}
                weekendDays={[]}
                hideOutsideDates
                maxDate={today}
                defaultDate={isClosedRange ? to : today}
                value={firstDate ? [firstDate, null] : selectedRange}
                onChange={selectDates}
            />
            <Text size="xs" c="dimmed" ta="center" mt={4}>
                {firstDate ? "Pick another day to make a range" : "Pick a day"}
            </Text>
        </>
    );
};
