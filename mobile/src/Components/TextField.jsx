import { StyleSheet } from "react-native";
import { spacing } from "../Config/theme.js";
import { InputBox } from "./InputBox.jsx";
import { LabelledField } from "./LabelledField.jsx";
import { Text } from "./Text.jsx";

/** `suffix` is a unit such as "%". Other props, `ref` included, go to the TextInput. */
export const TextField = ({
    label,
    accessibilityLabel = label,
    error,
    suffix,
    style,
    ...inputProps
}) => (
    <LabelledField label={label} error={error} style={style}>
        <InputBox
            aria-label={accessibilityLabel}
            hasError={Boolean(error)}
            trailing={
                suffix && (
                    <Text variant="small" color="secondary" style={styles.suffix}>
                        {suffix}
                    </Text>
                )
            }
            {...inputProps}
        />
    </LabelledField>
);

const styles = StyleSheet.create({
    suffix: { marginRight: spacing.md },
});
