import { Text } from "@mantine/core";

export const MutedText = props => <Text span inherit c="dimmed" {...props} />;
