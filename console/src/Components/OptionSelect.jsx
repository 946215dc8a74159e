import { defaultOptionsFilter, getParsedComboboxData, Select } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiChevronDown } from "@mdi/js";
import { Icon } from "./Icon.jsx";

/** Mantine's Select with string values. `emptyLabel` adds a first option whose value is "". */
export const OptionSelect = ({
    data,
    emptyLabel,
    value,
    onChange,
    onDropdownOpen,
    ...selectProps
}) => {
    const [isOpen, dropdown] = useDisclosure(false, { onOpen: onDropdownOpen });
    const options = getParsedComboboxData(
        emptyLabel ? [{ value: "", label: emptyLabel }, ...data] : data,
    );

    // With no option highlighted, Enter would submit the form with the previous value.
    const chooseOnlyMatch = event => {
        if (event.key !== "Enter" || !isOpen) {
            return;
        }
        event.preventDefault();
        const matches = defaultOptionsFilter({ options, search: event.target.value, limit: 2 });
        if (matches.length !== 1) {
            return;
        }
        dropdown.close();
        if (matches[0].value !== value) {
            onChange(matches[0].value);
        }
    };

    return (
        <Select
            data={options}
            value={value === "" && !emptyLabel ? null : value}
            allowDeselect={false}
            checkIconPosition="right"
            nothingFoundMessage="No matches"
            openOnFocus={false}
            rightSection={<Icon path={mdiChevronDown} />}
            rightSectionWidth={30}
            dropdownOpened={isOpen}
            onDropdownOpen={dropdown.open}
            onDropdownClose={dropdown.close}
            onChange={onChange}
            onKeyDown={chooseOnlyMatch}
            onFocus={selectProps.searchable ? event => event.target.select() : undefined}
            {...selectProps}
        />
    );
};
