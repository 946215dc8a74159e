import "@mantine/dates/styles.layer.css";
import { Button, Flex, InputBase, Popover, SimpleGrid, Text } from "@mantine/core";
import { DatePicker } from "@mantine/dates";
import { useDisclosure } from "@mantine/hooks";
import { mdiCalendarMonthOutline } from "@mdi/js";
import dayjs from "dayjs";
import { useState } from "react";
import { useDates } from "../../Hooks/useDates.js";
import { CALENDAR_LABELS } from "../calendarLabels.js";
import { Icon } from "../Icon.jsx";
import { buildDatePresets, formatDateRange } from "./dateRanges.js";

const readCalendarDate = date => (dayjs(date).isValid() ? date : null);

const RangePicker = ({ from, to, onChange, onClose }) => {
    const today = useDates().getToday();
    const [firstDate, setFirstDate] = useState(null);
    const selectedDates = [from, to].map(readCalendarDate);
    const closedRange = selectedDates.every(Boolean) ? selectedDates : [null, null];

    const selectRange = range => {
        onChange({ from: range.from, to: range.to });
        onClose();
    };

    // The first click already filters by that day, and a second click extends the range.
    const selectDates = ([startDate, endDate]) => {
        if (endDate) {
            selectRange({ from: startDate, to: endDate });
        } else {
            setFirstDate(startDate);
            onChange({ from: startDate, to: startDate });
        }
    };

    return (
        <Flex gap="sm" direction={{ base: "column", xs: "row" }} align={{ xs: "flex-start" }}>
            <SimpleGrid cols={{ base: 2, xs: 1 }} spacing={4}>
                {buildDatePresets(today).map(preset => (
                    <Button
                        key={preset.label}
                        variant={preset.from === from && preset.to === to ? "light" : "subtle"}
                        justify="flex-start"
                        fw={500}
                        onClick={() => selectRange(preset)}
                    >
                        {preset.label}
                    </Button>
                ))}
            </SimpleGrid>
            <div>
                <DatePicker
                    type="range"
                    allowSingleDateInRange
                    ariaLabels={CALENDAR_LABELS}
                    weekendDays={[]}
                    hideOutsideDates
                    maxDate={today}
                    defaultDate={selectedDates[1] ?? today}
                    value={firstDate ? [firstDate, null] : closedRange}
                    onChange={selectDates}
                />
                <Text size="xs" c="dimmed" ta="center" mt={4}>
                    {firstDate ? "Pick another day to make a range" : "Pick a day"}
                </Text>
            </div>
        </Flex>
    );
};

/** Takes the result of useDateRange as its props. */
export const DateRangeFilter = rangeProps => {
    const { formatDate } = useDates();
    const [isOpen, popover] = useDisclosure(false);
    const label = formatDateRange(rangeProps, formatDate);
    return (
        <Popover
            opened={isOpen}
            onDismiss={popover.close}
            position="bottom-start"
            shadow="md"
            trapFocus
            returnFocus
        >
            <Popover.Target>
                <InputBase
                    component="button"
                    type="button"
                    pointer
                    aria-label={`Dates: ${label}`}
                    flex={{ base: "1 1 auto", sm: "0 1 auto" }}
                    leftSection={<Icon path={mdiCalendarMonthOutline} />}
                    leftSectionPointerEvents="none"
                    onClick={popover.toggle}
                >
                    {label}
                </InputBase>
            </Popover.Target>
            <Popover.Dropdown p="sm">
                <RangePicker {...rangeProps} onClose={popover.close} />
            </Popover.Dropdown>
        </Popover>
    );
};
