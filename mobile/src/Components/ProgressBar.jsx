import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../Config/theme.js";

/** `fraction` is from 0 to 1. `label` is read by screen readers. */
export const ProgressBar = ({ label, fraction, tone = "info", style }) => {
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].stripe }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: colors.divider },
    bar: { height: 6, borderRadius: radii.pill },
});
