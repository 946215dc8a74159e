import { StyleSheet, View } from "react-native";
import { colors } from "../Config/theme.js";

export const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
});
