import { TextField } from "./TextField.jsx";

/** Holds text, which the form's `buildInput` converts with `readDecimal`. */
export const PercentField = props => (
    <TextField inputMode="decimal" rightSection="%" rightSectionPointerEvents="none" {...props} />
);
