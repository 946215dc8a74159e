import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the summary of an order or of an order header. */
export const useOpenOrder = () => {
    const navigation = useNavigation();
    return ({ id }) => {
        // A screen still receives taps while the next one slides in.
        if (navigation.isFocused()) {
            navigation.navigate("OrderSummary", { orderId: id });
        }
    };
};
