import { formatPercent } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Chip } from "../../../Components/Chip.jsx";
import { LabelledField } from "../../../Components/LabelledField.jsx";
import { Row } from "../../../Components/Row.jsx";
import { TextField } from "../../../Components/TextField.jsx";
import { parseDiscount } from "../../../Stores/lineInput.js";
import { useReplaceOnFocus } from "./useReplaceOnFocus.js";

const PRESET_DISCOUNTS = [0, 2, 5, 10];

export const DiscountField = ({ text, error, onChangeText, onSubmitEditing }) => {
    const { discount_pct } = parseDiscount(text);
    const inputProps = useReplaceOnFocus({ value: text, onChangeText });

    return (
        <LabelledField error={error}>
            <Row canWrap>
                {PRESET_DISCOUNTS.map(preset => (
                    <Chip
                        key={preset}
                        label={formatPercent(preset)}
                        isSelected={preset === discount_pct}
                        onPress={() => onChangeText(String(preset))}
                    />
                ))}
                <TextField
                    accessibilityLabel="Discount in percent"
                    suffix="%"
                    hasError={Boolean(error)}
                    inputMode="decimal"
                    enterKeyHint="done"
                    onSubmitEditing={onSubmitEditing}
                    style={styles.field}
                    {...inputProps}
                />
            </Row>
        </LabelledField>
    );
};

const styles = StyleSheet.create({
    field: { flexGrow: 1, flexBasis: 96 },
});
