import { priceListCreateSchema } from "@sambang/domain/schemas/priceList";
import { saveRecord } from "../../Api/saveRecord.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";

export const PriceListDrawer = ({ priceList, onSaved, onClose }) => (
    <FormDrawer
        title={priceList ? "Rename price list" : "Add price list"}
        schema={priceListCreateSchema}
        initialValues={{ name: priceList?.name ?? "" }}
        onSubmit={input => saveRecord("/price-lists", priceList, input)}
        successMessage="Price list saved"
        onSaved={onSaved}
        onClose={onClose}
    >
        <TextField
            name="name"
            label="Name"
            description="Such as Retail or Wholesale. Salespeople see it on each customer."
            data-autofocus
        />
    </FormDrawer>
);
