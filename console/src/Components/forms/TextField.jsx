import { TextInput } from "@mantine/core";
import { useBoundField } from "./useBoundField.js";

/** Binds TextInput, or a `component` such as Textarea whose `onChange` takes an event. */
export const TextField = ({ name, component: Component = TextInput, ...inputProps }) => {
    const field = useBoundField(name);
    return (
        <Component
            autoComplete="off"
            {...field}
            onChange={event => field.onChange(event.target.value)}
            {...inputProps}
        />
    );
};
