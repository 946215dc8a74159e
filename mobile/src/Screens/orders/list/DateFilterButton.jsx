import dayjs from "dayjs";
import { useCallback, useState } from "react";
import { Platform } from "react-native";
import { BottomSheet } from "../../../Components/BottomSheet.jsx";
import { Button } from "../../../Components/Button.jsx";
import { IconButton } from "../../../Components/IconButton.jsx";
import { colors } from "../../../Config/theme.js";
import { formatDateKey } from "../../../Formats/dates.js";
import { useNativeViews } from "../../../Hooks/useServices.js";
import { useToday } from "../../../Hooks/useToday.js";

/** Opens the platform's date picker. `onChange` must be memoized, and receives a date key. */
export const DateFilterButton = ({ dateKey, onChange }) => {
    const { DatePicker } = useNativeViews();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    // On Android, a new callback resets the open dialog to `value`.
    const closePicker = useCallback(() => setIsOpen(false), []);
    const selectDate = useCallback(
        date => {
            setIsOpen(false);
            onChange(formatDateKey(date));
        },
        [onChange],
    );
    const handleValueChange = useCallback((event, date) => selectDate(date), [selectDate]);

    const pickerProps = {
        mode: "date",
        value: dayjs(dateKey ?? today).toDate(),
        maximumDate: dayjs(today).endOf("day").toDate(),
        onValueChange: handleValueChange,
    };

    const picker =
        Platform.OS === "android" ? (
            <DatePicker {...pickerProps} onDismiss={closePicker} />
        ) : (
            // The iOS calendar reports no tap on the day that is already selected, hence the button.
            <BottomSheet
                title="Orders of one day"
                onClose={closePicker}
                footer={
                    <Button label="Today" variant="outline" onPress={() => selectDate(today)} />
                }
            >
                <DatePicker
                    {...pickerProps}
                    display="inline"
                    themeVariant="light"
                    accentColor={colors.primary}
                />
            </BottomSheet>
        );

    return (
        <>
            <IconButton
                icon="calendar-range-outline"
                label="Filter by date"
                color="inverse"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && picker}
        </>
    );
};
