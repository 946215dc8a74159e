import { OptionSelect } from "../../Components/OptionSelect.jsx";
import { PriceListSelect } from "../../Components/PriceListSelect.jsx";
import { ActiveFilterChips } from "../../Components/table/ActiveFilterChips.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { SalespersonFilter } from "../../Components/table/SalespersonFilter.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { UNASSIGNED_OPTION, VISIT_DAY_OPTIONS } from "./customerOptions.js";

export const CustomerFilters = ({ urlState }) => {
    const bindFilter = key => ({
        value: urlState.values[key],
        onChange: value => urlState.setValues({ [key]: value }),
    });
    return (
        <FilterBar>
            <SearchInput urlState={urlState} placeholder="Name, code or address" />
            <SalespersonFilter urlState={urlState} extraOptions={[UNASSIGNED_OPTION]} />
            <OptionSelect
                aria-label="Filter by visit day"
                emptyLabel="All visit days"
                data={VISIT_DAY_OPTIONS}
                {...bindFilter("visit_day")}
            />
            <PriceListSelect
                aria-label="Filter by price list"
                emptyLabel="All price lists"
                {...bindFilter("price_list_id")}
            />
            <ActiveFilterChips urlState={urlState} />
        </FilterBar>
    );
};
