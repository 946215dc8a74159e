import { SalespersonSelect } from "../../Components/SalespersonSelect.jsx";
import { DateRangeFilter } from "../../Components/table/DateRangeFilter.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";

/** `children` are the filters of one tab. */
export const VisitFilterBar = ({ urlState, dateRange, children }) => (
    <FilterBar>
        <SearchInput urlState={urlState} placeholder="Customer" />
        <DateRangeFilter {...dateRange} />
        <SalespersonSelect
            aria-label="Salesperson"
            emptyLabel="All salespeople"
            value={urlState.values.salesperson_id}
            onChange={salesperson_id => urlState.setValues({ salesperson_id })}
        />
        {children}
    </FilterBar>
);
