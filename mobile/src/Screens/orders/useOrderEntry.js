import { useNavigation } from "@react-navigation/native";
import { useAccount } from "../../Hooks/useAccount.js";

/**
 * Returns functions that open an order in Order Entry. With `replacesScreen`, Order Entry takes the
 * place of the current screen.
 */
export const useOrderEntry = ({ replacesScreen = false } = {}) => {
    const navigation = useNavigation();
    const { draftStore } = useAccount();

    const showOrderEntry = async openOrder => {
        // During the transition, the second tap of a double tap would create a second draft.
        if (!navigation.isFocused()) {
            return;
        }
        await openOrder();
        if (replacesScreen) {
            navigation.replace("OrderEntry");
        } else {
            navigation.navigate("OrderEntry");
        }
    };

    return {
        /** Takes `{ customer, visitId?, sourceLines? }`. */
        startOrder: options => showOrderEntry(() => draftStore.openNewOrder(options)),
        editOrder: order => showOrderEntry(() => draftStore.openStoredOrder(order.id)),
    };
};
