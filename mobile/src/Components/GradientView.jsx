import { StyleSheet, View } from "react-native";
import { brandGradient } from "../Config/theme.js";
import { useNativeViews } from "../Hooks/useServices.js";

/**
 * A View on the brand gradient. The native gradient gets neither padding nor children: it runs in
 * Fabric's interop layer, which on iOS draws it only inside its padding.
 */
export const GradientView = ({ style, children }) => {
    const { Gradient } = useNativeViews();
    return (
        <View style={style}>
            <Gradient colors={brandGradient} style={StyleSheet.absoluteFill} />
            {children}
        </View>
    );
};
