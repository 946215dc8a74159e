import { Box, Button, Group, Text } from "@mantine/core";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { Notice } from "../../Components/Notice.jsx";
import classes from "./ImportPage.module.css";
import { ImportProgress } from "./ImportProgress.jsx";
import { countChangedRows } from "./rowResults.js";

const describeNextStep = preview => {
    const hasChanges = countChangedRows(preview) > 0;
    if (preview.invalid_count > 0) {
        const [rows, pronoun] =
            preview.invalid_count === 1
                ? ["row", "it"]
                : [formatCount(preview.invalid_count, "row"), "them"];
        const fix = `Fix the ${rows} and choose the file again`;
        return hasChanges ? `${fix}, or import without ${pronoun}.` : `${fix}.`;
    }
    if (hasChanges) {
        return "The phones get the changes at their next sync.";
    }
    return preview.unchanged_count > 0 ? "Everything in this file is already up to date." : "";
};

const buildButtonLabel = preview => {
    if (countChangedRows(preview) === 0) {
        return "Import";
    }
    const label = `Import ${formatCount(countChangedRows(preview), "row")}`;
    return preview.invalid_count > 0
        ? `${label}, skip ${formatNumber(preview.invalid_count)}`
        : label;
};

export const ImportActions = ({
    preview,
    isChecking,
    saveMutation,
    uploadedFraction,
    onCancel,
}) => {
    const changeCount = countChangedRows(preview);
    const taskLabel = isChecking
        ? "Checking the rows…"
        : `Saving ${formatCount(changeCount, "row")}…`;
    return (
        <Group gap="sm" className={classes.actionBar}>
            {saveMutation.isError && (
                <Notice tone="error" w="100%">
                    {saveMutation.error.message}
                </Notice>
            )}
            <Box flex="1 1 16rem">
                {isChecking || saveMutation.isPending ? (
                    <ImportProgress uploadedFraction={uploadedFraction} taskLabel={taskLabel} />
                ) : (
                    <Text size="sm" c="dimmed">
                        {describeNextStep(preview)}
                    </Text>
                )}
            </Box>
            <Group gap={10} ml="auto">
                <Button variant="subtle" disabled={saveMutation.isPending} onClick={onCancel}>
                    Cancel
                </Button>
                <Button
                    disabled={isChecking || changeCount === 0}
                    loading={saveMutation.isPending}
                    onClick={() => saveMutation.mutate()}
                >
                    {buildButtonLabel(preview)}
                </Button>
            </Group>
        </Group>
    );
};
