import { Checkbox } from "@mantine/core";
import classes from "./RowTable.module.css";

/** Adds `ids` to `selection`, or removes them when all are selected. */
export const SelectionCheckbox = ({ label, ids, selection }) => {
    const otherIds = selection.ids.filter(id => !ids.includes(id));
    const selectedCount = selection.ids.length - otherIds.length;
    const isChecked = selectedCount === ids.length;
    return (
        <label className={classes.checkboxTarget}>
            <Checkbox
                size="xs"
                aria-label={label}
                checked={isChecked}
                indeterminate={selectedCount > 0 && !isChecked}
                onChange={() => selection.onChange(isChecked ? otherIds : [...otherIds, ...ids])}
            />
        </label>
    );
};
