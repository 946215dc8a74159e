import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { Button } from "../../../Components/Button.jsx";
import { EmptyState } from "../../../Components/EmptyState.jsx";
import { LoadingState } from "../../../Components/LoadingState.jsx";
import { useAccount } from "../../../Hooks/useAccount.js";

export const NoOrdersState = ({ isFiltered, onShowAll }) => {
    const navigation = useNavigation();
    const isHistoryLoaded = useStore(useAccount().historyStore, state => state.isLoaded);

    if (!isHistoryLoaded) {
        return <LoadingState label="Loading orders" />;
    }
    if (isFiltered) {
        return (
            <EmptyState
                icon="filter-off-outline"
                title="No orders match"
                message="Try another status or date."
            >
                <Button label="Show all orders" variant="outline" onPress={onShowAll} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="clipboard-text-outline"
            title="No orders yet"
            message="Start a visit to take your first one."
        >
            <Button
                label="Choose a customer"
                variant="outline"
                onPress={() => navigation.navigate("Customers")}
            />
        </EmptyState>
    );
};
