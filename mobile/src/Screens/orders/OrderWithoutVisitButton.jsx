import { Button } from "../../Components/Button.jsx";
import { useOrderEntry } from "./useOrderEntry.js";

/** Starts an order that the customer phoned in. */
export const OrderWithoutVisitButton = ({ customer, style }) => {
    const { startOrder } = useOrderEntry();
    return (
        <Button
            label="Order without visit"
            variant="outline"
            onPress={() => startOrder({ customer })}
            style={style}
        />
    );
};
