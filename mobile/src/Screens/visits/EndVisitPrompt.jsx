import { Button } from "../../Components/Button.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { EndVisitSheet } from "./EndVisitSheet.jsx";
import { useEndVisit } from "./useEndVisit.js";

/** Asks whether to end `visit` from another screen, and then follows the steps of ending it. */
export const EndVisitPrompt = ({ visit, title, message, confirmLabel, onEnded, onClose }) => {
    const { endVisit, sheetProps } = useEndVisit(visit, onEnded);

    const confirmation = {
        title,
        children: <Text color="secondary">{message}</Text>,
        footer: (
            <Row>
                <Button label="Not now" variant="outline" onPress={onClose} />
                <Fill>
                    <Button label={confirmLabel} onPress={endVisit} />
                </Fill>
            </Row>
        ),
    };

    return (
        <EndVisitSheet
            {...sheetProps}
            confirmation={confirmation}
            visitLabel={`your visit to ${visit.customer_name}`}
            onClose={onClose}
        />
    );
};
