import { ValueField } from "../../Components/forms/ValueField.jsx";
import { OptionSelect } from "../../Components/OptionSelect.jsx";
import { PriceListSelect } from "../../Components/PriceListSelect.jsx";
import { SalespersonSelect } from "../../Components/SalespersonSelect.jsx";
import { UNASSIGNED_OPTION, VISIT_DAY_OPTIONS } from "./customerOptions.js";

export const CustomerAssignmentFields = ({ emptyLabel, hasInitialFocus }) => (
    <>
        <ValueField
            component={SalespersonSelect}
            name="salesperson_id"
            label="Salesperson"
            description="An unassigned customer appears on every phone."
            extraOptions={[UNASSIGNED_OPTION]}
            data-autofocus={hasInitialFocus}
            emptyLabel={emptyLabel}
            isActiveOnly
        />
        <ValueField
            component={OptionSelect}
            name="visit_day"
            label="Visit day"
            searchable
            data={VISIT_DAY_OPTIONS}
            emptyLabel={emptyLabel}
        />
        <ValueField
            component={PriceListSelect}
            name="price_list_id"
            label="Price list"
            placeholder="Choose a price list"
            emptyLabel={emptyLabel}
            isActiveOnly
        />
    </>
);
