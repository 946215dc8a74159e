import { Group } from "@mantine/core";
import { ATTENTION_DAY_COUNT, SYNC_OVERDUE_HOURS } from "@sambang/domain/dashboard";
import { OrderFlag } from "@sambang/domain/orderFlags";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { Dialog } from "../../Components/Dialog.jsx";
import { LastSyncBadge } from "../../Components/LastSyncBadge.jsx";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import {
    buildOrderListPath,
    buildSalespersonListPath,
    NEW_FLAGGED_ORDERS_PATH,
} from "../../Routes/listPaths.js";
import { AttentionSection } from "./AttentionSection.jsx";
import { FigureLink } from "./FigureLink.jsx";

export const AttentionDialog = ({ attention, overdueSalespeople, onClose }) => {
    const { from, to } = attention;
    return (
        <Dialog title="Needs attention" size={560} onClose={onClose}>
            <AttentionSection
                title="Rejected orders"
                count={attention.rejected_count}
                to={buildOrderListPath({ from, to, status: OrderStatus.REJECTED })}
                advice={`From the last ${ATTENTION_DAY_COUNT} days. Ask the salesperson to correct and resend each one, or to discard it.`}
            />
            <AttentionSection
                title="Flagged orders, not yet exported"
                count={attention.flagged_count}
                to={NEW_FLAGGED_ORDERS_PATH}
                advice="Each has an unusual price, tax, discount or total, or a request to cancel. Check it, then export or void it."
            />
            <AttentionSection
                title="Requests to cancel"
                count={attention.cancel_request_count}
                to={buildOrderListPath({ from, to, flag: OrderFlag.CANCEL_REQUESTED })}
                advice={`From the last ${ATTENTION_DAY_COUNT} days. The salesperson cancelled an order that had already arrived. Void it if you agree.`}
            />
            <AttentionSection
                title={`Phones not synced for ${SYNC_OVERDUE_HOURS} hours`}
                count={attention.phone_count}
                advice="Orders may be waiting on the phone. Ask the salesperson to open Sambang where there is signal."
            >
                {overdueSalespeople.map(({ id, name, code, last_sync_at }) => (
                    <Group key={id} justify="space-between" wrap="nowrap" mt="xs">
                        <FigureLink to={buildSalespersonListPath({ search: code })}>
                            <NameWithCode name={name} code={code} />
                        </FigureLink>
                        <LastSyncBadge lastSyncAt={last_sync_at} />
                    </Group>
                ))}
            </AttentionSection>
        </Dialog>
    );
};
