import { Box, Button, Flex, InputBase, Popover, SimpleGrid } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiCalendarMonthOutline } from "@mdi/js";
import { useDates } from "../../Hooks/useDates.js";
import { createLazyComponent } from "../createLazyComponent.jsx";
import { Icon } from "../Icon.jsx";
import { buildDatePresets, formatDateRange } from "./dateRanges.js";

const RangeCalendar = createLazyComponent(() => import("./RangeCalendar.jsx"), "RangeCalendar");

const RangePicker = ({ from, to, onChange, onClose }) => {
    const today = useDates().getToday();

    const selectRange = range => {
        onChange({ from: range.from, to: range.to });
        onClose();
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
            <Box miw={260} mih={280}>
                <RangeCalendar
                    from={from}
                    to={to}
                    today={today}
                    onChange={onChange}
                    onComplete={selectRange}
                />
            </Box>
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
