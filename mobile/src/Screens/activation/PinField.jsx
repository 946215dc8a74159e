import { PIN_LENGTH } from "@sambang/domain/limits";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LabelledField } from "../../Components/LabelledField.jsx";
import { TextInput } from "../../Components/TextInput.jsx";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";

const DIGIT_INDEXES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

/** One box per digit, under a single invisible input, so that paste and Backspace work as usual. */
export const PinField = ({ label, value, error, onChangeText, ...inputProps }) => {
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(value.length, PIN_LENGTH - 1) : null;
    const visibleError = !isFocused && error;

    // Hidden digits cannot be corrected one by one, so a return to the field starts again.
    const handleFocus = () => {
        setIsFocused(true);
        onChangeText("");
    };

    return (
        <LabelledField label={label} error={visibleError}>
            <View style={styles.boxes}>
                {DIGIT_INDEXES.map(index => (
                    <View
                        key={index}
                        style={[
                            styles.box,
                            visibleError && styles.invalidBox,
                            index === activeIndex && styles.activeBox,
                        ]}
                    >
                        {index < value.length && <View style={styles.dot} />}
                    </View>
                ))}
                <TextInput
                    aria-label={label}
                    value={value}
                    onChangeText={text =>
                        onChangeText(text.replace(/\D/g, "").slice(0, PIN_LENGTH))
                    }
                    onFocus={handleFocus}
                    onBlur={() => setIsFocused(false)}
                    inputMode="numeric"
                    autoComplete="off"
                    secureTextEntry
                    caretHidden
                    style={[StyleSheet.absoluteFill, styles.input]}
                    {...inputProps}
                />
            </View>
        </LabelledField>
    );
};

const styles = StyleSheet.create({
    boxes: { flexDirection: "row", gap: spacing.sm },
    box: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        height: sizes.touchTarget,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.input,
    },
    invalidBox: { borderColor: colors.error },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.text },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { color: colors.transparent, opacity: 0.02 },
});
