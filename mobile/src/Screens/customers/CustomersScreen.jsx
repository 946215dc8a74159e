import { formatNumber } from "@sambang/domain/formats";
import { useCallback, useMemo } from "react";
import { Chip } from "../../Components/Chip.jsx";
import { FilterBar } from "../../Components/FilterBar.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { SearchField } from "../../Components/SearchField.jsx";
import { SyncedList } from "../../Components/SyncedList.jsx";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { searchCustomers } from "../../Stores/searchIndex.js";
import { CustomerRow } from "./CustomerRow.jsx";
import { CustomersEmptyState } from "./CustomersEmptyState.jsx";
import { getVisitState } from "./describeLastVisit.js";
import { NoCustomersState } from "./NoCustomersState.jsx";
import { groupRouteCustomers } from "./routeSelectors.js";
import { useCustomerSearch } from "./useCustomerSearch.js";
import { useVisitContext } from "./useVisitContext.js";

/** Takes the optional route parameter `isRouteOnly`. */
export const CustomersScreen = ({ navigation, route }) => {
    const customers = useRecords(useAccount().customerStore);
    const visitContext = useVisitContext();
    const [searchText, setSearchText] = useCustomerSearch();
    // Not deferred: FlashList changes its layout while rendering, so a render must not be dropped.
    const query = searchText.trim();

    const matches = useMemo(() => searchCustomers(customers, query), [customers, query]);
    const routeMatches = useMemo(() => {
        const { visiting, remaining, visited } = groupRouteCustomers(matches, visitContext);
        return [...visiting, ...remaining, ...visited];
    }, [matches, visitContext]);

    const renderCustomer = useCallback(
        ({ item }) => <CustomerRow customer={item} {...getVisitState(item, visitContext)} />,
        [visitContext],
    );

    if (customers.size === 0) {
        return (
            <Screen title="Customers" hasAd>
                <SyncedList data={matches} emptyState={<NoCustomersState />} />
            </Screen>
        );
    }

    // Until a chip is chosen, the list shows today's route, and a search covers every customer.
    const isRouteOnly = route.params?.isRouteOnly ?? (query === "" && routeMatches.length > 0);
    const showAll = () => navigation.setParams({ isRouteOnly: false });

    return (
        <Screen title="Customers" hasAd>
            <FilterBar
                searchField={
                    <SearchField
                        label="Search customers"
                        placeholder="Name or code"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                }
            >
                <Chip
                    label={`Today's route ${formatNumber(routeMatches.length)}`}
                    isSelected={isRouteOnly}
                    onPress={() => navigation.setParams({ isRouteOnly: true })}
                />
                <Chip
                    label={`All ${formatNumber(matches.length)}`}
                    isSelected={!isRouteOnly}
                    onPress={showAll}
                />
            </FilterBar>
            <SyncedList
                data={isRouteOnly ? routeMatches : matches}
                renderItem={renderCustomer}
                filterKey={`${isRouteOnly} ${query}`}
                keyboardDismissMode="on-drag"
                emptyState={
                    <CustomersEmptyState
                        query={query}
                        matchCount={matches.length}
                        onShowAll={showAll}
                    />
                }
            />
        </Screen>
    );
};
