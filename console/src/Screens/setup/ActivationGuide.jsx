import { List, Stack, Text } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";

export const ActivationGuide = ({ distributorCode }) => (
    <Stack>
        <Card title="Your distributor code" bg="var(--brand-gradient)" c="white">
            <Text fz={32} fw={700} lts={3} lh={1.2} mb="xs" c="var(--brand-accent)">
                {distributorCode}
            </Text>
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
