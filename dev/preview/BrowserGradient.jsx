import { View } from "react-native";

export const BrowserGradient = ({ colors, style, children }) => (
    <View style={[style, { backgroundImage: `linear-gradient(${colors.join(", ")})` }]}>
        {children}
    </View>
);
