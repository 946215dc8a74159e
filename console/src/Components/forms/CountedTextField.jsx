import { Text } from "@mantine/core";
import { formatNumber } from "@sambang/domain/formats";
import { TextField } from "./TextField.jsx";
import { useBoundField } from "./useBoundField.js";

/** Counts characters against `limit`. It sets no `maxLength`, which would cut pasted text silently. */
export const CountedTextField = ({ limit, ...fieldProps }) => {
    const { length } = useBoundField(fieldProps.name).value.trim();
    const counter = (
        <Text span inherit c={length > limit ? "red" : undefined}>
            {formatNumber(length)} of {formatNumber(limit)} characters
        </Text>
    );
    return <TextField description={counter} {...fieldProps} />;
};
