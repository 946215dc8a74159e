import { Button, Menu, Text } from "@mantine/core";
import { mdiChevronDown, mdiFileDelimitedOutline, mdiFileExcelOutline } from "@mdi/js";
import { useReadAction } from "../Hooks/useReadAction.js";
import { Icon } from "./Icon.jsx";

export const FILE_FORMATS = [
    {
        label: "Excel workbook",
        hint: "Opens in any spreadsheet",
        icon: mdiFileExcelOutline,
        params: { format: "xlsx" },
    },
    {
        label: "CSV with commas",
        hint: "For most accounting software",
        icon: mdiFileDelimitedOutline,
        params: { format: "csv", delimiter: "comma" },
    },
    {
        label: "CSV with semicolons",
        hint: "For computers set to Indonesian",
        icon: mdiFileDelimitedOutline,
        params: { format: "csv", delimiter: "semicolon" },
    },
];

/** Awaits `onSelect({ format, delimiter })`, and shows the message of an error that it throws. */
export const FileFormatMenu = ({ label, onSelect, ...buttonProps }) => {
    const [selectFormat, isPending] = useReadAction(onSelect);
    return (
        <Menu>
            <Menu.Target>
                <Button
                    variant="outline"
                    loading={isPending}
                    rightSection={<Icon path={mdiChevronDown} />}
                    {...buttonProps}
                >
                    {label}
                </Button>
            </Menu.Target>
            <Menu.Dropdown>
                {FILE_FORMATS.map(format => (
                    <Menu.Item
                        key={format.label}
                        leftSection={<Icon path={format.icon} />}
                        onClick={() => selectFormat(format.params)}
                    >
                        {format.label}
                        <Text size="xs" c="dimmed">
                            {format.hint}
                        </Text>
                    </Menu.Item>
                ))}
            </Menu.Dropdown>
        </Menu>
    );
};
