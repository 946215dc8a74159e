import { formatNumber } from "@sambang/domain/formats";
import { companyUpdateSchema } from "@sambang/domain/schemas/account";
import { api } from "../../Api/client.js";
import { readDecimal } from "../../Components/forms/fieldValues.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { PercentField } from "../../Components/forms/PercentField.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { ValueField } from "../../Components/forms/ValueField.jsx";
import { TimeZoneSelect } from "../../Components/TimeZoneSelect.jsx";

const buildInput = values => ({
    ...values,
    max_discount_pct: readDecimal(values.max_discount_pct),
});

export const CompanyDrawer = ({ distributor: { name, time_zone, max_discount_pct }, onClose }) => (
    <FormDrawer
        title="Edit company"
        schema={companyUpdateSchema}
        initialValues={{ name, time_zone, max_discount_pct: formatNumber(max_discount_pct) }}
        buildInput={buildInput}
        successMessage="Company saved"
        onSubmit={input => api.patch("/company", input)}
        onClose={onClose}
    >
        <TextField name="name" label="Company name" data-autofocus />
        <ValueField
            name="time_zone"
            component={TimeZoneSelect}
            label="Time zone"
            description="Decides when a day starts on the dashboard, in lists and in exports."
        />
        <PercentField
            name="max_discount_pct"
            label="Discount limit"
            description="A new order with a higher discount on any line is accepted, and flagged for you to check."
        />
    </FormDrawer>
);
