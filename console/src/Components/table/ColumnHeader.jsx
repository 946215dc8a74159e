import { rem, Table, UnstyledButton } from "@mantine/core";
import { mdiArrowDown, mdiArrowUp, mdiUnfoldMoreHorizontal } from "@mdi/js";
import { Icon } from "../Icon.jsx";
import classes from "./RowTable.module.css";

const DIRECTION_ICONS = { asc: mdiArrowUp, desc: mdiArrowDown };
const ARIA_SORT_VALUES = { asc: "ascending", desc: "descending" };

export const ColumnHeader = ({ column, sorting, onSort }) => {
    const { key, header, align, width, isSortable } = column;
    const cellProps = {
        scope: "col",
        "data-align": align,
        style: { "--column-width": rem(width) },
    };
    if (!isSortable) {
        return <Table.Th {...cellProps}>{header}</Table.Th>;
    }
    const direction = sorting.sort === key ? sorting.direction : undefined;
    return (
        <Table.Th {...cellProps} aria-sort={ARIA_SORT_VALUES[direction]}>
            <UnstyledButton
                className={classes.sortButton}
                onClick={() =>
                    onSort({ sort: key, direction: direction === "asc" ? "desc" : "asc" })
                }
            >
                {header}
                <Icon path={DIRECTION_ICONS[direction] ?? mdiUnfoldMoreHorizontal} size={14} />
            </UnstyledButton>
        </Table.Th>
    );
};
