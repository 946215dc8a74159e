import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the summary of an order or of an order header. */
export const useOpenOrder = () => {
    const navigation = useNavigation();
    return ({ id, customer_id }) =>
        navigation.navigate("OrderSummary", { orderId: id, customerId: customer_id });
};
