import { OptionSelect } from "../../Components/OptionSelect.jsx";
import { useCategories } from "./useCategories.js";

/** Edits the `category` key of `urlState`. */
export const CategoryFilter = ({ urlState }) => (
    <OptionSelect
        searchable
        aria-label="Filter by category"
        emptyLabel="All categories"
        data={useCategories()}
        value={urlState.values.category}
        onChange={category => urlState.setValues({ category })}
    />
);
