import { normalizeAmountText } from "./fieldValues.js";
import { TextField } from "./TextField.jsx";
import { useBoundField } from "./useBoundField.js";

/** Holds text, which the form's `buildInput` converts with `readAmount`. */
export const AmountField = props => {
    const { value, onChange } = useBoundField(props.name);
    return (
        <TextField
            inputMode="numeric"
            leftSection="Rp"
            leftSectionPointerEvents="none"
            onBlur={() => onChange(normalizeAmountText(value))}
            {...props}
        />
    );
};
