import { Text } from "@mantine/core";

export const NameWithCode = ({ name, code }) => (
    <>
        <Text span inherit fw={500}>
            {name}
        </Text>{" "}
        <Text span size="xs" c="dimmed" display="inline-block">
            {code}
        </Text>
    </>
);
