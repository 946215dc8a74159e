import { DATE_RANGE_DEFAULTS, useDateRange } from "../../Hooks/useDateRange.js";
import { useUrlState } from "../../Hooks/useUrlState.js";

const URL_DEFAULTS = {
    ...DATE_RANGE_DEFAULTS,
    search: "",
    salesperson_id: "",
    customer_id: "",
    status: "synced",
    flag: "",
    is_flagged: "",
    is_exported: "",
    export_batch_id: "",
};

/** Reads the order list's URL. `filters` are the parameters for the list, export and print routes. */
export const useOrderFilters = () => {
    const urlState = useUrlState(URL_DEFAULTS);
    const dateRange = useDateRange(urlState);
    const { page, dates, ...urlFilters } = urlState.values;
    const filters = { ...urlFilters, from: dateRange.from, to: dateRange.to };
    return { urlState, dateRange, filters };
};
