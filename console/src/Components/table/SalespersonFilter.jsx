import { SalespersonSelect } from "../SalespersonSelect.jsx";

/** Edits the `salesperson_id` key of `urlState`. */
export const SalespersonFilter = ({ urlState, extraOptions }) => (
    <SalespersonSelect
        aria-label="Filter by salesperson"
        emptyLabel="All salespeople"
        extraOptions={extraOptions}
        value={urlState.values.salesperson_id}
        onChange={salesperson_id => urlState.setValues({ salesperson_id })}
    />
);
