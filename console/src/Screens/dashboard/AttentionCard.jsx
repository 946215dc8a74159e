import { useDisclosure } from "@mantine/hooks";
import { mdiAlertOutline, mdiCheckCircleOutline } from "@mdi/js";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { AttentionDialog } from "./AttentionDialog.jsx";
import { FigureCard } from "./FigureCard.jsx";

const NO_BREAK_SPACE = "\u00a0";

const formatBreakdown = ({ rejected_count, flagged_count, cancel_request_count, phone_count }) =>
    [
        rejected_count > 0 && `${formatNumber(rejected_count)} rejected`,
        flagged_count > 0 && `${formatNumber(flagged_count)} flagged`,
        cancel_request_count > 0 && `${formatNumber(cancel_request_count)} to cancel`,
        phone_count > 0 && formatCount(phone_count, "phone"),
    ]
        .filter(Boolean)
        .map(part => part.replaceAll(" ", NO_BREAK_SPACE))
        .join(", ");

export const AttentionCard = ({ attention, salespeople }) => {
    const [isDialogOpen, dialog] = useDisclosure();
    const itemCount = attention.order_count + attention.phone_count;
    const appearance =
        itemCount === 0
            ? { icon: mdiCheckCircleOutline, tone: "success", caption: "Nothing to follow up" }
            : { icon: mdiAlertOutline, tone: "warning", caption: formatBreakdown(attention) };
    return (
        <>
            <FigureCard
                component="button"
                type="button"
                aria-haspopup="dialog"
                onClick={dialog.open}
                label="Needs attention"
                value={formatNumber(itemCount)}
                {...appearance}
            />
            {isDialogOpen && (
                <AttentionDialog
                    attention={attention}
                    overdueSalespeople={salespeople.filter(row => row.is_sync_overdue)}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};
