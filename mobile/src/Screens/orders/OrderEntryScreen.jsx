import { useEffect, useState } from "react";
import { Button } from "../../Components/Button.jsx";
import { LoadingState } from "../../Components/LoadingState.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useSnackbar } from "../../Hooks/useSnackbar.js";
import { isDraftOrder } from "../../Stores/orderListSelectors.js";
import { DiscardOrderSheet } from "./DiscardOrderSheet.jsx";
import { OrderFooter } from "./entry/OrderFooter.jsx";
import { ProductBrowser } from "./entry/ProductBrowser.jsx";
import { useDraft, useDraftIdentity } from "./entry/useDraft.js";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard.jsx";
import { useCatalogue } from "./useCatalogue.js";
import { useLastOrders } from "./useLastOrders.js";

/** Edits the order that `useOrderEntry` opened. A quantity change does not render this component. */
export const OrderEntryScreen = ({ navigation }) => {
    const { draftStore, priceListStore } = useAccount();
    const { showSnackbar, hideSnackbar } = useSnackbar();
    const order = useDraftIdentity();
    const hasLines = useDraft(state => state.order.lines.length > 0);
    const hasSaveFailed = useDraft(state => state.hasSaveFailed);
    const priceList = useRecords(priceListStore).get(order.price_list_id);
    const catalogue = useCatalogue(order.price_list_id);
    const lastOrders = useLastOrders(order.customer_id);
    const [isDiscarding, setIsDiscarding] = useState(false);

    // Undo must not outlive the screen: it would change an order that the salesperson has left.
    useEffect(
        () => navigation.addListener("beforeRemove", hideSnackbar),
        [navigation, hideSnackbar],
    );

    const saveAndLeave = async () => {
        if (await draftStore.saveOrder()) {
            navigation.goBack();
            showSnackbar({
                message: isDraftOrder(order) ? "Draft saved" : "Saved. Submit it to send it again.",
            });
        }
    };

    const submitOrder = async () => {
        await draftStore.submitOrder();
        navigation.replace("OrderSummary", { orderId: order.id });
    };

    return (
        <Screen
            title={order.customer_name}
            subtitle={priceList && `${priceList.name} prices`}
            hasBackButton
            headerAction={
                <Button
                    label={isDraftOrder(order) ? "Save as Draft" : "Save"}
                    variant="inverseText"
                    isDisabled={!hasLines}
                    onPress={saveAndLeave}
                />
            }
            footer={<OrderFooter onSubmit={submitOrder} />}
        >
            {catalogue && lastOrders ? (
                <ProductBrowser
                    catalogue={catalogue}
                    lastOrders={lastOrders}
                    onDiscard={() => setIsDiscarding(true)}
                />
            ) : (
                <LoadingState label="Loading products" />
            )}
            {isDiscarding && (
                <DiscardOrderSheet
                    order={order}
                    onDiscarded={navigation.goBack}
                    onClose={() => setIsDiscarding(false)}
                />
            )}
            <UnsavedChangesGuard
                title="This order is not saved"
                hasSaveFailed={hasSaveFailed && !isDiscarding}
                saveChanges={draftStore.saveOrder}
            />
        </Screen>
    );
};
