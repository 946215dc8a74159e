import { useMemo } from "react";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { useToday } from "../../Hooks/useToday.js";
import { isVisitOpen } from "../../Stores/visitStore.js";
import { mapLastVisits } from "./routeSelectors.js";

/** Returns `{ lastVisits, history, openVisit, today }`, which keeps its identity until one changes. */
export const useVisitContext = () => {
    const { visitStore, historyStore } = useAccount();
    const visits = useRecordsWhileFocused(visitStore);
    const history = useRecords(historyStore);
    const openVisit = [...visits.values()].find(isVisitOpen);
    const today = useToday();

    return useMemo(
        () => ({ lastVisits: mapLastVisits({ visits, history }), history, openVisit, today }),
        [visits, history, openVisit, today],
    );
};
