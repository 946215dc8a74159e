import { ActionIcon, Button, Group, Menu } from "@mantine/core";
import { mdiClose, mdiFilterVariant } from "@mdi/js";
import { Fragment } from "react";
import { Icon } from "../../Components/Icon.jsx";
import { DateRangeFilter } from "../../Components/table/DateRangeFilter.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { SalespersonFilter } from "../../Components/table/SalespersonFilter.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { EXTRA_FILTER_GROUPS, listExtraFilters } from "./extraFilters.js";
import { ORDER_STATUSES } from "./orderStatuses.js";

const ExtraFilterMenu = ({ onChange }) => (
    <Menu width={200}>
        <Menu.Target>
            <ActionIcon variant="default" size={40} aria-label="More filters" title="More filters">
                <Icon path={mdiFilterVariant} />
            </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
            {EXTRA_FILTER_GROUPS.map(group => (
                <Fragment key={group.label}>
                    <Menu.Label>{group.label}</Menu.Label>
                    {group.options.map(({ key, value, label }) => (
                        <Menu.Item
                            key={label}
                            onClick={() => onChange({ ...group.clearedValues, [key]: value })}
                        >
                            {label}
                        </Menu.Item>
                    ))}
                </Fragment>
            ))}
        </Menu.Dropdown>
    </Menu>
);

const RemovableFilter = ({ label, onRemove }) => (
    <Button
        variant="light"
        size="xs"
        radius="xl"
        fw={500}
        aria-label={`Remove filter: ${label}`}
        rightSection={<Icon path={mdiClose} size={16} />}
        onClick={onRemove}
    >
        {label}
    </Button>
);

/** `list` is the response of `GET /orders`, or undefined while it loads. */
export const OrderFilterBar = ({ urlState, dateRange, list }) => {
    const { values, setValues } = urlState;
    const extraFilters = listExtraFilters(values, list?.rows);
    const statusOptions = Object.entries(ORDER_STATUSES).map(([value, { label }]) => ({
        value,
        label,
        count: list?.status_counts[value],
    }));

    return (
        <FilterBar>
            <SearchInput urlState={urlState} placeholder="Order number or customer" />
            <ExtraFilterMenu onChange={setValues} />
            <DateRangeFilter {...dateRange} />
            <SalespersonFilter urlState={urlState} />
            <FilterChips
                label="Status"
                options={statusOptions}
                value={values.status}
                onChange={status => setValues({ status })}
            />
            {extraFilters.length > 0 && (
                <Group gap="xs" maw="100%">
                    {extraFilters.map(({ key, label }) => (
                        <RemovableFilter
                            key={key}
                            label={label}
                            onRemove={() => setValues({ [key]: "" })}
                        />
                    ))}
                </Group>
            )}
        </FilterBar>
    );
};
