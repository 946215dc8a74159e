import { DateRangeFilter } from "../../Components/table/DateRangeFilter.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { SalespersonFilter } from "../../Components/table/SalespersonFilter.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";

/** `children` are the filters of one tab. */
export const VisitFilterBar = ({ urlState, dateRange, children }) => (
    <FilterBar>
        <SearchInput urlState={urlState} placeholder="Customer" />
        <DateRangeFilter {...dateRange} />
        <SalespersonFilter urlState={urlState} />
        {children}
    </FilterBar>
);
