import { Progress, Stack, Text } from "@mantine/core";

/** Shows the upload's progress, and then `taskLabel` while the server works. */
export const ImportProgress = ({ uploadedFraction, taskLabel }) => {
    const percent = Math.floor(uploadedFraction * 100);
    const isUploaded = percent === 100;
    return (
        <Stack gap={4}>
            <Text role="status" size="sm">
                {isUploaded ? taskLabel : `Sending the file… ${percent}%`}
            </Text>
            <Progress aria-label="Import progress" value={percent} animated={isUploaded} />
        </Stack>
    );
};
