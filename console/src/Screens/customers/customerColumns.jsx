import { Text } from "@mantine/core";
import { formatMoney } from "@sambang/domain/formats";
import { VISIT_DAY_NAMES } from "@sambang/domain/visits";
import { ActiveBadge } from "../../Components/ActiveBadge.jsx";
import { MutedText } from "../../Components/MutedText.jsx";
import { RowButton } from "../../Components/table/RowButton.jsx";

export const buildCustomerColumns = openDrawer => [
    { key: "code", header: "Code", isSortable: true, isNoWrap: true },
    {
        key: "name",
        header: "Name",
        isSortable: true,
        isPrimary: true,
        render: customer => (
            <>
                <RowButton onClick={() => openDrawer(customer)}>{customer.name}</RowButton>
                <Text size="xs" c="dimmed" lineClamp={1}>
                    {customer.address}
                </Text>
            </>
        ),
    },
    {
        key: "salesperson_name",
        header: "Salesperson",
        render: customer => customer.salesperson_name ?? <MutedText>Unassigned</MutedText>,
    },
    {
        key: "visit_day",
        header: "Visit day",
        isSortable: true,
        render: customer => VISIT_DAY_NAMES[customer.visit_day] ?? <MutedText>None</MutedText>,
    },
    { key: "price_list_name", header: "Price list" },
    {
        key: "credit_limit",
        header: "Credit limit",
        align: "right",
        isSortable: true,
        render: ({ credit_limit }) =>
            credit_limit === null ? <MutedText>No limit</MutedText> : formatMoney(credit_limit),
    },
    {
        key: "active",
        header: "Status",
        width: 110,
        render: customer => <ActiveBadge active={customer.active} />,
    },
];
