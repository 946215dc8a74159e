import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { colors } from "../Config/theme.js";

/** A decorative Material Design icon, hidden from screen readers. `color` is a key of `colors`. */
export const Icon = ({ name, size = 20, color = "secondary", style }) => (
    <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />
);
