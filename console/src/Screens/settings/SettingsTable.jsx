import { Table } from "@mantine/core";

export const SettingsTable = ({ valuesByLabel }) => (
    <Table horizontalSpacing={0} verticalSpacing="sm" layout="fixed" mb={-8}>
        <Table.Tbody>
            {Object.entries(valuesByLabel).map(([label, value]) => (
                <Table.Tr key={label}>
                    <Table.Th scope="row" w={130}>
                        {label}
                    </Table.Th>
                    <Table.Td fw={500} style={{ overflowWrap: "anywhere" }}>
                        {value}
                    </Table.Td>
                </Table.Tr>
            ))}
        </Table.Tbody>
    </Table>
);
