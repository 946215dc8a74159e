import { useState } from "react";
import { Notice } from "../../Components/Notice.jsx";
import { Row } from "../../Components/Row.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { SectionTitle } from "../../Components/SectionTitle.jsx";
import { formatTime } from "../../Formats/dates.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useOpenVisit } from "../../Hooks/useOpenVisit.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { isDraftOrder, listVisitOrders } from "../../Stores/orderListSelectors.js";
import { buildOrderHeader, isSubmittedOrder } from "../../Stores/orderSelectors.js";
import { OrderCard } from "../orders/OrderCard.jsx";
import { UnsavedChangesGuard } from "../orders/UnsavedChangesGuard.jsx";
import { useLastOrders } from "../orders/useLastOrders.js";
import { useOrderEntry } from "../orders/useOrderEntry.js";
import { ActionTile } from "./ActionTile.jsx";
import { CheckInCard } from "./CheckInCard.jsx";
import { EndVisitSheet } from "./EndVisitSheet.jsx";
import { LastOrderSection } from "./LastOrderSection.jsx";
import { useEndVisit } from "./useEndVisit.js";
import { useProductIndexPreload } from "./useProductIndexPreload.js";
import { useVisitNote } from "./useVisitNote.js";
import { VisitContent } from "./VisitContent.jsx";
import { VisitFooter } from "./VisitFooter.jsx";

/** Shows the visit that is open when the screen mounts. */
export const VisitScreen = ({ navigation }) => {
    const { customerStore, orderStore } = useAccount();
    // The screen is still mounted for a moment after its visit has ended.
    const [visit] = useState(useOpenVisit());
    const customer = useRecords(customerStore).get(visit.customer_id);
    const orders = listVisitOrders(useRecordsWhileFocused(orderStore), visit.id);
    const lastOrders = useLastOrders(visit.customer_id);
    const note = useVisitNote(visit);
    const { startOrder, editOrder } = useOrderEntry();
    const { endVisit, sheetProps } = useEndVisit(visit, () => navigation.popToTop());
    useProductIndexPreload();

    const draft = orders.find(isDraftOrder);
    const hasOrder = orders.some(isSubmittedOrder);
    const lastOrder = lastOrders?.[0];

    // The visit can end on a later screen, where an unsaved note would be lost.
    const withSavedNote = action => async () => {
        await note.retryFailedSave();
        await action();
    };
    const takeOrder = () =>
        draft ? editOrder(draft) : startOrder({ customer, visitId: visit.id });
    const repeatLastOrder = () =>
        startOrder({ customer, visitId: visit.id, sourceLines: lastOrder.lines });

    return (
        <Screen
            title={visit.customer_name}
            maxTitleLines={2}
            subtitle={customer?.address}
            hasBackButton
            footer={
                <VisitFooter
                    hasOrder={hasOrder}
                    hasDraft={Boolean(draft)}
                    canTakeOrder={Boolean(customer || draft)}
                    onTakeOrder={withSavedNote(takeOrder)}
                    onEndVisit={withSavedNote(endVisit)}
                />
            }
        >
            <VisitContent note={note}>
                <CheckInCard visit={visit} />
                {!customer && (
                    <Notice
                        tone="warning"
                        title="This customer is no longer on your list."
                        message="You can end the visit, but not start a new order."
                    />
                )}
                {!hasOrder && !draft && (
                    <>
                        <Row align="stretch">
                            <ActionTile
                                label="Repeat last"
                                icon="repeat"
                                tone="info"
                                isDisabled={!customer || !lastOrder}
                                onPress={withSavedNote(repeatLastOrder)}
                            />
                            <ActionTile
                                label="No order"
                                icon="cart-off"
                                tone="neutral"
                                onPress={withSavedNote(endVisit)}
                            />
                        </Row>
                        {customer && lastOrders && <LastOrderSection order={lastOrder} />}
                    </>
                )}
                {orders.length > 0 && <SectionTitle title="This visit" />}
                {orders.map(buildOrderHeader).map(header => (
                    <OrderCard
                        key={header.id}
                        header={header}
                        title={`Order at ${formatTime(header.ordered_at)}`}
                    />
                ))}
            </VisitContent>
            <EndVisitSheet {...sheetProps} />
            <UnsavedChangesGuard
                title="Your note is not saved"
                hasSaveFailed={Boolean(note.error)}
                saveChanges={note.saveText}
            />
        </Screen>
    );
};
