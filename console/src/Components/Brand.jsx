import { Group, Text } from "@mantine/core";
import logoUrl from "../assets/logo.svg";

export const Brand = ({ caption }) => (
    <Group gap={10} wrap="nowrap" c="white">
        <img src={logoUrl} alt="" width={38} height={38} />
        <div>
            <Text size="xl" fw={600} lh={1.2}>
                Sambang
            </Text>
            <Text size="xs">{caption}</Text>
        </div>
    </Group>
);
