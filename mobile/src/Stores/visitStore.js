import { visitNoteField } from "@sambang/domain/schemas/visit";
import { NO_ORDER_REASONS, VisitOutcome } from "@sambang/domain/visits";
import dayjs from "dayjs";
import { createCollectionStore } from "./collectionStore.js";
import { isSubmittedOrder } from "./orderSelectors.js";
import { parseRuleInput, RuleError } from "./RuleError.js";

/** REFUSED is a visit that the server will never accept, so it is not sent again. */
export const VisitSyncState = { LOCAL: "local", SYNCED: "synced", REFUSED: "refused" };

export const isVisitPending = visit => visit.sync_state === VisitSyncState.LOCAL;

/** False for a visit from the server's customer history, which lacks the note. */
export const isRecordedOnPhone = visit => visit.sync_state !== undefined;

export const isVisitOpen = visit => visit.outcome === VisitOutcome.OPEN;

export const isOvernightVisit = (visit, now) =>
    isVisitOpen(visit) && dayjs(visit.check_in_at).isBefore(now, "day");

export const createVisitStore = ({
    storage,
    clock,
    generateId,
    salespersonId,
    orderStore,
    onPendingChange,
}) => {
    const store = createCollectionStore(storage, "visits");

    /** Starts a visit, or returns the open visit when it is at the same `customer`. */
    const startVisit = async customer => {
        const visit = await store.runWrite(async writer => {
            const openVisit = store.listRecords().find(isVisitOpen);
            if (openVisit?.customer_id === customer.id) {
                return openVisit;
            }
            if (openVisit) {
                throw new RuleError(`End your visit to ${openVisit.customer_name} first.`);
            }
            const check_in_at = clock.now().toISOString();
            const newVisit = {
                id: generateId(),
                salesperson_id: salespersonId,
                customer_id: customer.id,
                customer_name: customer.name,
                check_in_at,
                check_out_at: null,
                outcome: VisitOutcome.OPEN,
                no_order_reason: null,
                note: null,
                sync_state: VisitSyncState.LOCAL,
                updated_at: check_in_at,
            };
            await writer.saveRecords([newVisit]);
            return newVisit;
        });
        onPendingChange();
        return visit;
    };

    const updateOpenVisit = (id, getChanges) =>
        store.runWrite(async writer => {
            const visit = store.getRecord(id);
            if (visit && isVisitOpen(visit)) {
                const updated_at = clock.now().toISOString();
                await writer.saveRecords([
                    {
                        ...visit,
                        ...getChanges(visit),
                        sync_state: VisitSyncState.LOCAL,
                        updated_at,
                    },
                ]);
            }
        });

    const saveNote = (id, note) =>
        updateOpenVisit(id, () => ({ note: parseRuleInput(visitNoteField, note) }));

    const getCheckOutTime = (visit, orders) => {
        if (!isOvernightVisit(visit, clock.now())) {
            return clock.now().toISOString();
        }
        // Submitting the visit's draft at the next day's prompt does not extend the visit.
        const activityTimes = [visit, ...orders]
            .flatMap(record => [record.check_in_at ?? record.created_at, record.updated_at])
            .filter(time => dayjs(time).isSame(visit.check_in_at, "day"));
        return activityTimes.sort().pop();
    };

    /** Ends a visit. Without a submitted order it needs `noOrderReason`, one of NO_ORDER_REASONS. */
    const endVisit = async (id, noOrderReason) => {
        await updateOpenVisit(id, visit => {
            const orders = orderStore.listRecords().filter(order => order.visit_id === id);
            const check_out_at = getCheckOutTime(visit, orders);
            if (orders.some(isSubmittedOrder)) {
                return { check_out_at, outcome: VisitOutcome.ORDERED };
            }
            if (!NO_ORDER_REASONS.includes(noOrderReason)) {
                throw new RuleError("Choose a reason to end this visit.");
            }
            return { check_out_at, outcome: VisitOutcome.NO_ORDER, no_order_reason: noOrderReason };
        });
        onPendingChange();
    };

    /** Sets `sync_state`, unless the visit has changed since `sentVisit` was sent. */
    const applyPushResult = (sentVisit, sync_state) =>
        store.runWrite(async writer => {
            if (store.getRecord(sentVisit.id) === sentVisit) {
                await writer.saveRecords([{ ...sentVisit, sync_state }]);
            }
        });

    return { ...store, startVisit, saveNote, endVisit, applyPushResult };
};
