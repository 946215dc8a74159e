import { useBoundField } from "./useBoundField.js";

/** Binds a `component` whose `onChange` takes the value, such as a select or a date picker. */
export const ValueField = ({ name, component: Component, ...inputProps }) => (
    <Component {...useBoundField(name)} {...inputProps} />
);
