import { useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "../../../Components/Icon.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { TextInput } from "../../../Components/TextInput.jsx";
import { Touchable } from "../../../Components/Touchable.jsx";
import {
    colors,
    fonts,
    inputText,
    opacities,
    radii,
    sizes,
    spacing,
    textVariants,
} from "../../../Config/theme.js";
import { buildUnitTexts, listOrderUnits, parseQuantity } from "../../../Stores/lineInput.js";
import { useReplaceOnFocus } from "./useReplaceOnFocus.js";

// The largest scale at which four digits fit between the buttons at 360 dp.
const MAX_COUNT_FONT_SCALE = 1.3;
const STEP_BUTTON_WIDTH = 44;
const STEP_BUTTON_HIT_SLOP = (sizes.touchTarget - STEP_BUTTON_WIDTH) / 2;

const StepButton = ({ icon, label, isDisabled = false, onPress }) => (
    <Touchable
        aria-label={label}
        disabled={isDisabled}
        hitSlop={STEP_BUTTON_HIT_SLOP}
        onPress={onPress}
        style={styles.stepButton}
    >
        <Icon name={icon} color="link" style={isDisabled && styles.disabledIcon} />
    </Touchable>
);

const UnitStepper = ({ unit, canDecrease, onStep, onSubmitEditing, ...fieldProps }) => {
    const inputRef = useRef(null);
    const inputProps = useReplaceOnFocus(fieldProps);

    return (
        <View style={styles.stepper}>
            <StepButton
                icon="minus"
                label={`One ${unit.name} less`}
                isDisabled={!canDecrease}
                onPress={() => onStep(-unit.qty_base)}
            />
            <Pressable
                accessible={false}
                onPress={() => inputRef.current.focus()}
                style={styles.field}
            >
                <TextInput
                    ref={inputRef}
                    aria-label={`Quantity in ${unit.name}`}
                    inputMode="numeric"
                    enterKeyHint="done"
                    maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
                    onSubmitEditing={onSubmitEditing}
                    style={styles.input}
                    {...inputProps}
                />
                <Text
                    variant="caption"
                    color="secondary"
                    align="center"
                    numberOfLines={1}
                    aria-hidden
                    style={styles.unit}
                >
                    {unit.name}
                </Text>
            </Pressable>
            <StepButton
                icon="plus"
                label={`One ${unit.name} more`}
                onPress={() => onStep(unit.qty_base)}
            />
        </View>
    );
};

/** One stepper for each unit of `units`, a product or a line. `onChange` receives new `unitTexts`. */
export const QuantitySteppers = ({ units, unitTexts, onChange, ...inputProps }) => {
    const { qty_base = 0 } = parseQuantity(units, unitTexts);

    return (
        <Row>
            {listOrderUnits(units).map(unit => (
                <UnitStepper
                    key={unit.field}
                    unit={unit}
                    value={unitTexts[unit.field]}
                    canDecrease={qty_base >= unit.qty_base}
                    onStep={increment => onChange(buildUnitTexts(units, qty_base + increment))}
                    onChangeText={text => onChange({ ...unitTexts, [unit.field]: text })}
                    {...inputProps}
                />
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    stepper: {
        flex: 1,
        flexDirection: "row",
        overflow: "hidden",
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.input,
    },
    stepButton: {
        alignItems: "center",
        justifyContent: "center",
        width: STEP_BUTTON_WIDTH,
        minHeight: sizes.touchTarget,
        backgroundColor: colors.tint,
    },
    disabledIcon: { opacity: opacities.disabled },
    field: { flex: 1, justifyContent: "center" },
    input: {
        ...inputText,
        fontFamily: fonts.semiBold,
        fontSize: textVariants.title.fontSize,
        textAlign: "center",
    },
    unit: { marginTop: -spacing.xs },
});
