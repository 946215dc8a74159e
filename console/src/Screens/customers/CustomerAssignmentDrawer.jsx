import { formatCount } from "@sambang/domain/formats";
import { customerBulkUpdateSchema } from "@sambang/domain/schemas/customer";
import { api } from "../../Api/client.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { CustomerAssignmentFields } from "./CustomerAssignmentFields.jsx";
import { readSalespersonId, readVisitDay } from "./customerOptions.js";

const INITIAL_VALUES = { salesperson_id: "", visit_day: "", price_list_id: "" };

const formSchema = customerBulkUpdateSchema.messages({
    "object.missing": "Choose a salesperson, visit day or price list to set",
});

export const CustomerAssignmentDrawer = ({ ids, onSaved, onClose }) => {
    const customerCountText = formatCount(ids.length, "customer");
    const buildInput = ({ salesperson_id, visit_day, price_list_id }) => ({
        ids,
        salesperson_id: salesperson_id ? readSalespersonId(salesperson_id) : undefined,
        visit_day: visit_day ? readVisitDay(visit_day) : undefined,
        price_list_id: price_list_id || undefined,
    });
    return (
        <FormDrawer
            title={`Assign ${customerCountText}`}
            schema={formSchema}
            initialValues={INITIAL_VALUES}
            buildInput={buildInput}
            onSubmit={input => api.patch("/customers", input)}
            successMessage={`${customerCountText} updated`}
            onSaved={onSaved}
            onClose={onClose}
        >
            <CustomerAssignmentFields emptyLabel="Keep as it is" hasInitialFocus />
        </FormDrawer>
    );
};
