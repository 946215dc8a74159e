import { defaultOptionsFilter, getParsedComboboxData, Select } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiChevronDown } from "@mdi/js";
import { Icon } from "./Icon.jsx";

/** Returns the option whose label is `search`, or else the only one whose label contains it. */
const findTypedOption = (options, search) => {
    const matches = defaultOptionsFilter({ options, search, limit: Infinity });
    if (matches.length === 1) {
        return matches[0];
    }
    return matches.find(({ label }) => label.toLowerCase() === search.trim().toLowerCase());
};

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

    // Mantine discards typed text on Tab, and on Enter submits the form with the previous value.
    const selectTypedOption = event => {
        if (!isOpen || !["Enter", "Tab"].includes(event.key)) {
            return;
        }
        if (event.key === "Enter") {
            event.preventDefault();
        }
        const option = findTypedOption(options, event.target.value);
        if (!option) {
            return;
        }
        dropdown.close();
        if (option.value !== value) {
            onChange(option.value);
        }
    };
    const searchProps = { onKeyDown: selectTypedOption, onFocus: event => event.target.select() };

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
            {...(selectProps.searchable && searchProps)}
            {...selectProps}
        />
    );
};
