import { formatMoney } from "@sambang/domain/formats";
import { useFormik } from "formik";
import { BottomSheet } from "../../Components/BottomSheet.jsx";
import { Button } from "../../Components/Button.jsx";
import { ListItem } from "../../Components/ListItem.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { formatCreditWarning, formatItemCount } from "../../Formats/orders.js";
import { DraftActions } from "./DraftActions.jsx";
import { ReasonOptions } from "./ReasonOptions.jsx";

/**
 * Takes the `sheetProps` of useEndVisit. `confirmation` holds the BottomSheet props of an optional
 * first step. Every step returns the same BottomSheet, because iOS can refuse to present a Modal
 * while it dismisses another.
 */
export const EndVisitSheet = ({
    confirmation,
    visitLabel = "this visit",
    draft,
    needsReason,
    onDraftResolved,
    onReasonChosen,
    onClose,
}) => {
    const { values, setFieldValue, submitForm } = useFormik({
        initialValues: { no_order_reason: null },
        onSubmit: ({ no_order_reason }) => onReasonChosen(no_order_reason),
    });

    if (draft) {
        const creditWarning = formatCreditWarning(draft);
        return (
            <BottomSheet
                title="Submit the draft first?"
                subtitle="The office gets it only when you submit it. A draft that you keep stays under Orders."
                footer={<DraftActions key={draft.id} draft={draft} onResolved={onDraftResolved} />}
                onClose={onClose}
            >
                <ListItem
                    icon="pencil-outline"
                    overline={draft.customer_name}
                    title={`${formatItemCount(draft.lines.length)} · ${formatMoney(draft.grand_total)}`}
                />
                {creditWarning && <Notice tone="warning" message={creditWarning} />}
            </BottomSheet>
        );
    }
    if (needsReason) {
        return (
            <BottomSheet
                title="Why no order?"
                subtitle={`Choose a reason to end ${visitLabel}.`}
                footer={
                    <Button
                        label="End visit"
                        isDisabled={values.no_order_reason === null}
                        onPress={submitForm}
                    />
                }
                onClose={onClose}
            >
                <ReasonOptions
                    selectedReason={values.no_order_reason}
                    onSelect={reason => setFieldValue("no_order_reason", reason)}
                />
            </BottomSheet>
        );
    }
    return confirmation ? <BottomSheet {...confirmation} onClose={onClose} /> : null;
};
