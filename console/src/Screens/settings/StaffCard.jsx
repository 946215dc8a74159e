import { Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useAllRowsQuery } from "../../Api/queries.js";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { SkeletonRows } from "../../Components/SkeletonRows.jsx";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { isOwnerAccount } from "./accountRoles.js";
import { RoleBadge } from "./RoleBadge.jsx";
import { StaffCreateDrawer } from "./settingsDrawers.js";
import { StaffMenu } from "./StaffMenu.jsx";

const buildColumns = ({ formatDate }) => [
    { key: "email", header: "Email" },
    { key: "role", header: "Role", render: account => <RoleBadge account={account} /> },
    { key: "created_at", header: "Added", render: account => formatDate(account.created_at) },
];

const renderActions = account => !isOwnerAccount(account) && <StaffMenu account={account} />;

export const StaffCard = () => {
    const query = useAllRowsQuery("/staff");
    const columns = buildColumns(useDates());
    const [isDrawerOpen, drawer] = useDisclosure();
    return (
        <Card title="Staff accounts" aside={<AddButton onClick={drawer.open}>Add staff</AddButton>}>
            <Text size="sm" c="dimmed" mb="xs">
                Staff can do everything in this console except change the company and its accounts.
            </Text>
            <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
                {accounts => (
                    <RowTable
                        label="Staff accounts"
                        columns={columns}
                        rows={accounts}
                        renderActions={renderActions}
                    />
                )}
            </QueryContent>
            {isDrawerOpen && <StaffCreateDrawer onClose={drawer.close} />}
        </Card>
    );
};
