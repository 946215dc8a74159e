import { Button } from "../../Components/Button.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { Row } from "../../Components/Row.jsx";

/** The main action is the order until one has been submitted, and then the end of the visit. */
export const VisitFooter = ({ hasOrder, hasDraft, canTakeOrder, onTakeOrder, onEndVisit }) => {
    if (hasOrder && !hasDraft) {
        return (
            <Row>
                <Button
                    label="Take order"
                    variant="outline"
                    isDisabled={!canTakeOrder}
                    onPress={onTakeOrder}
                />
                <Fill>
                    <Button label="End visit" icon="check" onPress={onEndVisit} />
                </Fill>
            </Row>
        );
    }
    return (
        <Row>
            <Button label="End visit" variant="outline" onPress={onEndVisit} />
            <Fill>
                <Button
                    label={hasDraft ? "Continue order" : "Take order"}
                    icon="cart-plus"
                    isDisabled={!canTakeOrder}
                    onPress={onTakeOrder}
                />
            </Fill>
        </Row>
    );
};
