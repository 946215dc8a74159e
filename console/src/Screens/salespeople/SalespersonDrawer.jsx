import { salespersonCreateSchema } from "@sambang/domain/schemas/salesperson";
import { saveRecord } from "../../Api/saveRecord.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";

const NEW_SALESPERSON = { name: "", code: "" };

export const SalespersonDrawer = ({ salesperson = NEW_SALESPERSON, onSaved, onClose }) => (
    <FormDrawer
        title={salesperson.id ? "Edit salesperson" : "Add salesperson"}
        schema={salespersonCreateSchema}
        initialValues={{ name: salesperson.name, code: salesperson.code }}
        onSubmit={input => saveRecord("/salespeople", salesperson, input)}
        successMessage="Salesperson saved"
        onSaved={onSaved}
        onClose={onClose}
    >
        <TextField name="name" label="Name" data-autofocus />
        <TextField
            name="code"
            label="Code"
            description="Keep it short, such as S01. It is typed on the phone, and starts each order reference."
        />
    </FormDrawer>
);
