import { Radio, SimpleGrid } from "@mantine/core";
import { useLocalStorage } from "@mantine/hooks";
import { FILE_FORMATS } from "../../Components/FileFormatMenu.jsx";

const DEFAULT_FORMAT = FILE_FORMATS.find(format => format.params.delimiter === "comma");

/** Returns the item of FILE_FORMATS last chosen in this browser, and a setter that takes a label. */
export const useStoredFileFormat = () => {
    const [label, setLabel] = useLocalStorage({
        key: "sambang.exportFormat",
        getInitialValueInEffect: false,
    });
    return [FILE_FORMATS.find(format => format.label === label) ?? DEFAULT_FORMAT, setLabel];
};

export const FileFormatPicker = groupProps => (
    <Radio.Group label="File format" {...groupProps}>
        <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm" mt={4}>
            {FILE_FORMATS.map(({ label, hint }) => (
                <Radio key={label} value={label} label={label} description={hint} />
            ))}
        </SimpleGrid>
    </Radio.Group>
);
