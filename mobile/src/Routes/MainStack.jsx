import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Keyboard } from "react-native";
import { colors } from "../Config/theme.js";
import { CustomerDetailScreen } from "../Screens/customers/CustomerDetailScreen.jsx";
import { NewsDetailScreen } from "../Screens/news/NewsDetailScreen.jsx";
import { OrderEntryScreen } from "../Screens/orders/OrderEntryScreen.jsx";
import { OrderSummaryScreen } from "../Screens/orders/OrderSummaryScreen.jsx";
import { VisitScreen } from "../Screens/visits/VisitScreen.jsx";
import { MainTabs } from "./MainTabs.jsx";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

// KeyboardAvoidingView ignores a keyboard that was open before its screen mounted.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };

export const MainStack = () => (
    <NavigationContainer theme={NAVIGATION_THEME}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenListeners={SCREEN_LISTENERS}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
            <Stack.Screen name="Visit" component={VisitScreen} />
            <Stack.Screen name="OrderEntry" component={OrderEntryScreen} />
            <Stack.Screen name="OrderSummary" component={OrderSummaryScreen} />
            <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
        </Stack.Navigator>
    </NavigationContainer>
);
