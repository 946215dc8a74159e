import { Anchor, SimpleGrid } from "@mantine/core";
import { CUSTOMER_DEFAULTS, customerCreateSchema } from "@sambang/domain/schemas/customer";
import { Link } from "react-router";
import { useAllRowsQuery } from "../../Api/queries.js";
import { saveRecord } from "../../Api/saveRecord.js";
import { AmountField } from "../../Components/forms/AmountField.jsx";
import {
    AMOUNT_MESSAGES,
    formatAmountText,
    readAmount,
    readOptionalText,
} from "../../Components/forms/fieldValues.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { CustomerAssignmentFields } from "./CustomerAssignmentFields.jsx";
import { NULL_OPTION_VALUE, readSalespersonId, readVisitDay } from "./customerOptions.js";

const NEW_CUSTOMER = { ...CUSTOMER_DEFAULTS, code: "", name: "" };

const formSchema = customerCreateSchema.fork("credit_limit", field =>
    field.messages(AMOUNT_MESSAGES),
);

const buildInitialValues = (customer, defaultPriceListId) => ({
    code: customer.code,
    name: customer.name,
    address: customer.address,
    phone: customer.phone ?? "",
    salesperson_id: customer.salesperson_id ?? NULL_OPTION_VALUE,
    visit_day: String(customer.visit_day ?? NULL_OPTION_VALUE),
    price_list_id: customer.price_list_id ?? defaultPriceListId,
    credit_limit: formatAmountText(customer.credit_limit),
});

const buildInput = values => ({
    ...values,
    phone: readOptionalText(values.phone),
    salesperson_id: readSalespersonId(values.salesperson_id),
    visit_day: readVisitDay(values.visit_day),
    credit_limit: readAmount(values.credit_limit),
});

export const CustomerDrawer = ({ customer = NEW_CUSTOMER, onClose }) => {
    const priceListQuery = useAllRowsQuery("/price-lists");
    // formik reads its initial values once, and the default price list is one of them.
    if (!priceListQuery.isFetched) {
        return null;
    }
    const activePriceLists = priceListQuery.data?.filter(priceList => priceList.active);
    const defaultPriceListId = activePriceLists?.length === 1 ? activePriceLists[0].id : "";

    return (
        <FormDrawer
            title={customer.id ? "Edit customer" : "Add customer"}
            schema={formSchema}
            initialValues={buildInitialValues(customer, defaultPriceListId)}
            buildInput={buildInput}
            onSubmit={input => saveRecord("/customers", customer, input)}
            successMessage="Customer saved"
            onClose={onClose}
        >
            {activePriceLists?.length === 0 && (
                <Notice tone="warning">
                    Every customer needs a price list.{" "}
                    <Anchor component={Link} to="/price-lists" underline="always">
                        Add one first
                    </Anchor>
                </Notice>
            )}
            <TextField name="name" label="Name" data-autofocus />
            <SimpleGrid cols={2} spacing="sm">
                <TextField name="code" label="Code" />
                <TextField name="phone" label="Phone (optional)" type="tel" />
            </SimpleGrid>
            <TextField name="address" label="Address (optional)" />
            <CustomerAssignmentFields />
            <AmountField
                name="credit_limit"
                label="Credit limit (optional)"
                description="A larger order shows a warning, and can still be sent."
            />
        </FormDrawer>
    );
};
