import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme.js";

/**
 * Lays children out side by side, with any free space between them. `gap` is a key of `spacing`.
 * With `canWrap`, a child that does not fit moves to the next line.
 */
export const Row = ({ gap = "sm", align = "center", canWrap = false, style, ...viewProps }) => (
    <View
        style={[
            styles.row,
            canWrap && styles.wrapping,
            { columnGap: spacing[gap], alignItems: align },
            style,
        ]}
        {...viewProps}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "space-between" },
    wrapping: { flexWrap: "wrap" },
});
