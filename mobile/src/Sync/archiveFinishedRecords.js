import { canEditOrder } from "@sambang/domain/orderStatus";
import dayjs from "dayjs";
import { isOrderPending } from "../Stores/orderStore.js";
import { isVisitOpen, isVisitPending } from "../Stores/visitStore.js";

const listIds = records => records.map(record => record.id);

/** Moves the finished orders and visits of earlier days to the history, which start-up skips. */
export const archiveFinishedRecords = async ({ stores, clock }) => {
    const { orderStore, visitStore, historyStore } = stores;
    const startOfToday = dayjs(clock.now()).startOf("day").toISOString();
    const openVisitId = visitStore.listRecords().find(isVisitOpen)?.id;
    const orders = orderStore
        .listRecords()
        .filter(order => !isOrderPending(order) && !canEditOrder(order))
        .filter(order => order.submitted_at < startOfToday && order.visit_id !== openVisitId);
    const visits = visitStore
        .listRecords()
        .filter(visit => !isVisitPending(visit) && !isVisitOpen(visit))
        .filter(visit => visit.check_in_at < startOfToday);
    if (orders.length === 0 && visits.length === 0) {
        return;
    }

    // The history is written first. After a kill in between, the next run repeats the move.
    await historyStore.addRecords({ orders, visits });
    await orderStore.runWrite(writer => writer.archiveRecords(listIds(orders)));
    await visitStore.runWrite(async writer => {
        await writer.archiveRecords(listIds(visits));
        await writer.deleteArchivedRecords(listIds(visits));
    });
};
