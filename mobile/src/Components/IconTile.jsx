import { StyleSheet, View } from "react-native";
import { radii, tones } from "../Config/theme.js";
import { Icon } from "./Icon.jsx";

const ICON_TO_TILE_RATIO = 0.55;

/** An icon on a tinted square, or on a circle when `isRound`. */
export const IconTile = ({ icon, tone = "info", size = 40, isRound = false }) => (
    <View
        style={[
            styles.tile,
            isRound && styles.round,
            { width: size, height: size, backgroundColor: tones[tone].fill },
        ]}
    >
        <Icon name={icon} size={Math.round(size * ICON_TO_TILE_RATIO)} color={tones[tone].color} />
    </View>
);

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
    round: { borderRadius: radii.pill },
});
