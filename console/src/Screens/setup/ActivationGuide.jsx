import { Button, CopyButton, Group, List, Stack, Text } from "@mantine/core";
import { mdiCheck, mdiContentCopy } from "@mdi/js";
import { Card } from "../../Components/Card.jsx";
import { Icon } from "../../Components/Icon.jsx";

export const ActivationGuide = ({ distributorCode }) => (
    <Stack>
        <Card title="Your distributor code" bg="var(--brand-gradient)" c="white">
            <Group justify="space-between" gap="xs" mb="xs">
                <Text fz={32} fw={700} lts={3} lh={1.2} c="var(--brand-accent)">
                    {distributorCode}
                </Text>
                <CopyButton value={distributorCode}>
                    {({ copied, copy }) => (
                        <Button
                            variant="white"
                            size="sm"
                            leftSection={
                                <Icon path={copied ? mdiCheck : mdiContentCopy} size={16} />
                            }
                            onClick={copy}
                        >
                            {copied ? "Copied" : "Copy"}
                        </Button>
                    )}
                </CopyButton>
            </Group>
            <Text size="sm">It is the same for all your salespeople, and it never changes.</Text>
        </Card>
        <Card title="On the salesperson’s phone">
            <List type="ordered" size="sm" spacing="xs">
                <List.Item>Install the Sambang app, and open it where there is signal.</List.Item>
                <List.Item>Enter the distributor code, the salesperson code and the PIN.</List.Item>
                <List.Item>
                    Tap Activate. The phone downloads your customers and prices, and then works
                    without signal too.
                </List.Item>
            </List>
        </Card>
    </Stack>
);
