import { useNavigation } from "@react-navigation/native";
import { canEditOrder } from "@sambang/domain/orderStatus";
import { Button } from "../../../Components/Button.jsx";
import { Fill } from "../../../Components/Fill.jsx";
import { Row } from "../../../Components/Row.jsx";
import { useAccount, useRecords } from "../../../Hooks/useAccount.js";
import { useOpenVisit } from "../../../Hooks/useOpenVisit.js";
import { EndVisitSheet } from "../../visits/EndVisitSheet.jsx";
import { useEndVisit } from "../../visits/useEndVisit.js";
import { useOrderEntry } from "../useOrderEntry.js";

const EndVisitButton = ({ visit }) => {
    const navigation = useNavigation();
    const { endVisit, sheetProps } = useEndVisit(visit, () => navigation.popToTop());

    return (
        <>
            <Button label="End visit" onPress={endVisit} />
            <EndVisitSheet {...sheetProps} />
        </>
    );
};

export const SummaryActions = ({ order }) => {
    const navigation = useNavigation();
    const customer = useRecords(useAccount().customerStore).get(order.customer_id);
    const openVisit = useOpenVisit();
    const { startOrder, editOrder } = useOrderEntry({ replacesScreen: true });

    const copyOrder = () =>
        startOrder({
            customer,
            visitId: openVisit?.customer_id === customer.id ? openVisit.id : null,
            sourceLines: order.lines,
        });

    const renderMainAction = () => {
        if (canEditOrder(order)) {
            return (
                <Button label="Edit order" icon="pencil-outline" onPress={() => editOrder(order)} />
            );
        }
        if (openVisit && openVisit.id === order.visit_id) {
            return <EndVisitButton visit={openVisit} />;
        }
        return <Button label="Done" onPress={navigation.goBack} />;
    };

    return (
        <Row>
            {customer && (
                <Button
                    label="Copy"
                    accessibilityLabel="Copy to a new order"
                    icon="content-copy"
                    variant="outline"
                    onPress={copyOrder}
                />
            )}
            <Fill>{renderMainAction()}</Fill>
        </Row>
    );
};
