import { FilterChips } from "./FilterChips.jsx";

const OPTIONS = [
    { value: "", label: "All" },
    { value: "true", label: "Active" },
    { value: "false", label: "Inactive" },
];

/** Edits the `active` key of `urlState`. */
export const ActiveFilterChips = ({ urlState }) => (
    <FilterChips
        label="Status"
        options={OPTIONS}
        value={urlState.values.active}
        onChange={active => urlState.setValues({ active })}
    />
);
