import { Table, VisuallyHidden } from "@mantine/core";
import clsx from "clsx";
import { ColumnHeader } from "./ColumnHeader.jsx";
import classes from "./RowTable.module.css";
import { SelectionCheckbox } from "./SelectionCheckbox.jsx";

// React also bubbles clicks from a row's menu, which is rendered in a portal outside the row.
const isPlainRowClick = ({ target, currentTarget }) =>
    currentTarget.contains(target) &&
    !target.closest("a, button, input, label") &&
    window.getSelection().isCollapsed;

/**
 * A table whose rows become cards on a phone, titled by the `isPrimary` column or else the first.
 *
 * A column is `{ key, header, render?(row), align?, width?, isSortable?, isPrimary?, isNoWrap?,
 * isHiddenOnPhone? }`. It shows `row[key]` by default, and sorts by `key`.
 * `selection` is `{ ids, onChange(ids), getLabel(row) }`. `onRowClick` is a shortcut for the mouse,
 * so the row also needs a link or button that does the same.
 */
export const RowTable = ({
    label,
    columns,
    rows,
    getRowKey = row => row.id,
    isBusy = false,
    sorting,
    onSort,
    selection,
    onRowClick,
    renderActions,
}) => {
    const primaryColumn = columns.find(column => column.isPrimary) ?? columns[0];

    const renderCell = (row, column) => (
        <Table.Td
            key={column.key}
            data-label={column.header}
            data-align={column.align}
            className={clsx(column === primaryColumn ? classes.primaryCell : classes.detailCell, {
                [classes.noWrapCell]: column.isNoWrap,
                [classes.desktopCell]: column.isHiddenOnPhone,
            })}
        >
            {column.render ? column.render(row) : row[column.key]}
        </Table.Td>
    );

    const renderRow = row => (
        <Table.Tr
            key={getRowKey(row)}
            className={clsx(classes.row, onRowClick && classes.clickableRow)}
            onClick={event => isPlainRowClick(event) && onRowClick?.(row)}
        >
            {selection && (
                <Table.Td className={classes.selectionCell}>
                    <SelectionCheckbox
                        label={`Select ${selection.getLabel(row)}`}
                        ids={[getRowKey(row)]}
                        selection={selection}
                    />
                </Table.Td>
            )}
            {columns.map(column => renderCell(row, column))}
            {renderActions && (
                <Table.Td className={classes.actionsCell}>{renderActions(row)}</Table.Td>
            )}
        </Table.Tr>
    );

    return (
        <div className={classes.scrollArea}>
            <Table aria-label={label} aria-busy={isBusy} className={classes.table}>
                <Table.Thead>
                    <Table.Tr className={classes.headerRow}>
                        {selection && (
                            <Table.Th className={classes.selectionCell}>
                                <SelectionCheckbox
                                    label="Select all on this page"
                                    ids={rows.map(getRowKey)}
                                    selection={selection}
                                />
                            </Table.Th>
                        )}
                        {columns.map(column => (
                            <ColumnHeader
                                key={column.key}
                                column={column}
                                sorting={sorting}
                                onSort={onSort}
                            />
                        ))}
                        {renderActions && (
                            <Table.Th>
                                <VisuallyHidden>Actions</VisuallyHidden>
                            </Table.Th>
                        )}
                    </Table.Tr>
                </Table.Thead>
                <Table.Tbody>{rows.map(renderRow)}</Table.Tbody>
            </Table>
        </div>
    );
};
