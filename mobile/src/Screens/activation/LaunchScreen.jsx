import { ActivityIndicator } from "react-native";
import { BrandScreen } from "../../Components/BrandScreen.jsx";
import { colors } from "../../Config/theme.js";
import { BrandMark } from "./BrandMark.jsx";

export const LaunchScreen = () => (
    <BrandScreen>
        <BrandMark />
        <ActivityIndicator color={colors.inverse} />
    </BrandScreen>
);
