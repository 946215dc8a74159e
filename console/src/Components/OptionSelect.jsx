import { Select } from "@mantine/core";
import { mdiChevronDown } from "@mdi/js";
import { Icon } from "./Icon.jsx";

/** Mantine's Select with string values. `emptyLabel` adds a first option whose value is "". */
export const OptionSelect = ({ data, emptyLabel, value, ...selectProps }) => (
    <Select
        data={emptyLabel ? [{ value: "", label: emptyLabel }, ...data] : data}
        value={value === "" && !emptyLabel ? null : value}
        allowDeselect={false}
        checkIconPosition="right"
        nothingFoundMessage="No matches"
        openOnFocus={false}
        rightSection={<Icon path={mdiChevronDown} />}
        rightSectionWidth={30}
        onFocus={selectProps.searchable ? event => event.target.select() : undefined}
        {...selectProps}
    />
);
