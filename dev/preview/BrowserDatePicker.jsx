import { formatDateKey } from "@sambang/mobile/src/Formats/dates.js";
import dayjs from "dayjs";

/** Takes datetimepicker's props and, like it on iOS, draws a control where it is mounted. */
export const BrowserDatePicker = ({ value, minimumDate, maximumDate, onValueChange }) => {
    const handleChange = ({ target }) => {
        if (target.validity.valid) {
            const date = dayjs(target.value).toDate();
            onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
        }
    };

    return (
        <input
            type="date"
            aria-label="Date"
            className="date-picker"
            required
            defaultValue={formatDateKey(value)}
            min={minimumDate && formatDateKey(minimumDate)}
            max={maximumDate && formatDateKey(maximumDate)}
            onChange={handleChange}
        />
    );
};
