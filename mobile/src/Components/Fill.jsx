import { StyleSheet, View } from "react-native";

/** Takes the space that its siblings leave. */
export const Fill = ({ style, ...viewProps }) => (
    <View style={[styles.fill, style]} {...viewProps} />
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
