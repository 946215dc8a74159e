import { Box, Button, FileButton, Group, Text, ThemeIcon } from "@mantine/core";
import { mdiFileDelimitedOutline, mdiFileExcelOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { NO_HEADER_ROW } from "@sambang/domain/imports";
import { Card } from "../../Components/Card.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { ResultCounts } from "./ResultCounts.jsx";

const describeTable = table => {
    if (!table) {
        return "Nothing is saved until you import";
    }
    const headerText =
        table.header_row === NO_HEADER_ROW ? "no headers" : `headers in row ${table.header_row}`;
    return `${formatCount(table.row_count, "row")} · ${headerText} · nothing is saved until you import`;
};

/** `preview` is undefined until the server has read the file. */
export const FileSummary = ({ file, preview, onSelectFile }) => (
    <Card>
        <Group gap="sm">
            <Group gap={10} wrap="nowrap" flex="1 1 18rem" miw={0}>
                <ThemeIcon variant="light" color="green" size={40}>
                    <Icon
                        path={
                            /\.xlsx?$/i.test(file.name)
                                ? mdiFileExcelOutline
                                : mdiFileDelimitedOutline
                        }
                        size={22}
                    />
                </ThemeIcon>
                <Box miw={0}>
                    <Text fw={600} truncate>
                        {file.name}
                    </Text>
                    <Text size="xs" c="dimmed">
                        {describeTable(preview?.table)}
                    </Text>
                </Box>
            </Group>
            {preview?.rows.length > 0 && <ResultCounts role="status" report={preview} />}
            <FileButton onChange={chosenFile => chosenFile && onSelectFile(chosenFile)}>
                {buttonProps => (
                    <Button {...buttonProps} variant="outline" w={{ base: "100%", xs: "auto" }}>
                        Choose another file
                    </Button>
                )}
            </FileButton>
        </Group>
    </Card>
);
