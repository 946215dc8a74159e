import { DATE_RANGE_DEFAULTS, useDateRange } from "../../Hooks/useDateRange.js";
import { useUrlState } from "../../Hooks/useUrlState.js";

/** `filters` are the query parameters that both tabs share. `tabDefaults` adds a tab's own keys. */
export const useVisitFilters = tabDefaults => {
    const urlState = useUrlState({
        ...DATE_RANGE_DEFAULTS,
        search: "",
        salesperson_id: "",
        ...tabDefaults,
    });
    const dateRange = useDateRange(urlState);
    const { search, salesperson_id } = urlState.values;
    return {
        urlState,
        dateRange,
        filters: { search, salesperson_id, from: dateRange.from, to: dateRange.to },
    };
};
