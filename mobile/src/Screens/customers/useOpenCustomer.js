import { useNavigation } from "@react-navigation/native";

export const useOpenCustomer = customer => {
    const navigation = useNavigation();
    return () => navigation.navigate("CustomerDetail", { customerId: customer.id });
};
