import { View } from "react-native";

export const BrowserGradient = ({ colors, style }) => (
    <View style={[style, { backgroundImage: `linear-gradient(${colors.join(", ")})` }]} />
);
