import { formatMoney } from "@sambang/domain/formats";
import { useFormik } from "formik";
import { BottomSheet } from "../../../Components/BottomSheet.jsx";
import { Button } from "../../../Components/Button.jsx";
import { Divider } from "../../../Components/Divider.jsx";
import { Fill } from "../../../Components/Fill.jsx";
import { LabelledField } from "../../../Components/LabelledField.jsx";
import { Row } from "../../../Components/Row.jsx";
import { SectionTitle } from "../../../Components/SectionTitle.jsx";
import { Text } from "../../../Components/Text.jsx";
import {
    formatBaseQuantity,
    formatProductName,
    formatUnitPrices,
} from "../../../Formats/orders.js";
import { useAccount } from "../../../Hooks/useAccount.js";
import { buildLineTexts, parseLineTexts } from "../../../Stores/lineInput.js";
import { updateLineTotal } from "../../../Stores/orderLines.js";
import { TotalRow } from "../TotalRow.jsx";
import { DiscountField } from "./DiscountField.jsx";
import { QuantitySteppers } from "./QuantitySteppers.jsx";
import { useRemoveLines } from "./useRemoveLines.js";

/** Edits the quantity and discount of `line`. */
export const LineSheet = ({ line, onRemoved, onClose }) => {
    const { draftStore } = useAccount();
    const removeLines = useRemoveLines();

    const { values, errors, setFieldValue, submitForm } = useFormik({
        initialValues: buildLineTexts(line),
        validate: lineTexts => parseLineTexts(line, lineTexts).errors,
        onSubmit: lineTexts => {
            draftStore.setLine(line.product_id, parseLineTexts(line, lineTexts).lineValues);
            onClose();
        },
    });
    const { lineValues } = parseLineTexts(line, values);
    const editedLine = lineValues && updateLineTotal({ ...line, ...lineValues });

    const removeAndClose = () => {
        removeLines([line]);
        onRemoved();
        onClose();
    };

    return (
        <BottomSheet
            title={formatProductName(line.product_name)}
            subtitle={`${line.sku} · ${formatUnitPrices(line, line.unit_price, formatMoney)}`}
            // Like every other change to an order, valid input is kept when the salesperson goes back.
            onClose={editedLine ? submitForm : onClose}
            footer={
                <>
                    <Divider />
                    <TotalRow
                        label="Line total"
                        amount={editedLine ? formatMoney(editedLine.line_total) : "–"}
                    />
                    <Row>
                        <Button label="Remove" variant="dangerOutline" onPress={removeAndClose} />
                        <Fill>
                            <Button label="Done" onPress={submitForm} />
                        </Fill>
                    </Row>
                </>
            }
        >
            <SectionTitle title="Quantity">
                {editedLine && (
                    <Text variant="small" color="secondary">
                        = {formatBaseQuantity(editedLine)}
                    </Text>
                )}
            </SectionTitle>
            <LabelledField error={errors.unitTexts}>
                <QuantitySteppers
                    units={line}
                    unitTexts={values.unitTexts}
                    onChange={unitTexts => setFieldValue("unitTexts", unitTexts)}
                />
            </LabelledField>
            <SectionTitle title="Discount" />
            <DiscountField
                text={values.discountText}
                error={errors.discountText}
                onChangeText={text => setFieldValue("discountText", text)}
                onSubmitEditing={submitForm}
            />
        </BottomSheet>
    );
};
