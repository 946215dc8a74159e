import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

export const useOpenCustomer = customer => {
    const navigation = useNavigation();
    return () => {
        Keyboard.dismiss();
        navigation.navigate("CustomerDetail", { customerId: customer.id });
    };
};
