import { Text } from "@mantine/core";
import { mdiCancel, mdiCheck, mdiClockOutline } from "@mdi/js";
import { LastSyncBadge } from "../../Components/LastSyncBadge.jsx";
import { MutedText } from "../../Components/MutedText.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { RowButton } from "../../Components/table/RowButton.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { CustomerCountLink } from "../customers/CustomerCountLink.jsx";

const STATUS_BADGES = {
    active: (
        <StatusBadge tone="success" icon={mdiCheck}>
            Active
        </StatusBadge>
    ),
    pending: (
        <StatusBadge tone="warning" icon={mdiClockOutline}>
            Pending
        </StatusBadge>
    ),
    disabled: <StatusBadge icon={mdiCancel}>Disabled</StatusBadge>,
};

const DeviceCell = ({ salesperson, onSetPin }) => {
    const { formatDate } = useDates();
    const { device_id, bound_at, has_pin, status } = salesperson;
    if (status === "pending" && !has_pin) {
        return <RowButton onClick={() => onSetPin(salesperson)}>Set a PIN to activate</RowButton>;
    }
    if (!device_id) {
        return <MutedText>Not activated</MutedText>;
    }
    return (
        <>
            <Text inherit title={device_id} maw={150} truncate>
                {device_id}
            </Text>
            <Text size="xs" c="dimmed">
                Since {formatDate(bound_at)}
            </Text>
        </>
    );
};

/** `actions` comes from useSalespersonActions. */
export const buildSalespersonColumns = actions => [
    { key: "code", header: "Code", isSortable: true, isNoWrap: true },
    {
        key: "name",
        header: "Name",
        isSortable: true,
        isPrimary: true,
        render: salesperson => (
            <RowButton onClick={() => actions.editSalesperson(salesperson)}>
                {salesperson.name}
            </RowButton>
        ),
    },
    {
        key: "status",
        header: "Status",
        isSortable: true,
        render: ({ status }) => STATUS_BADGES[status],
    },
    {
        key: "customer_count",
        header: "Customers",
        isSortable: true,
        isNoWrap: true,
        render: ({ id, customer_count }) => (
            <CustomerCountLink count={customer_count} filters={{ salesperson_id: id }} />
        ),
    },
    {
        key: "device_id",
        header: "Device",
        render: salesperson => <DeviceCell salesperson={salesperson} onSetPin={actions.setPin} />,
    },
    { key: "app_version", header: "App version" },
    {
        key: "last_sync_at",
        header: "Last sync",
        isSortable: true,
        width: 130,
        render: salesperson => <LastSyncBadge lastSyncAt={salesperson.last_sync_at} />,
    },
];
