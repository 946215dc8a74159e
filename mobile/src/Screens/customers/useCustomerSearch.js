import { useNavigationState, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useAccount, useRecordCount } from "../../Hooks/useAccount.js";
import { isVisitOpen } from "../../Stores/visitStore.js";

/**
 * Returns `[searchText, setSearchText]`. The text survives a look at a customer. A change of tab,
 * and the start or end of a visit, clear it, so that it does not hide the rest of the route.
 */
export const useCustomerSearch = () => {
    const route = useRoute();
    const isTabSelected = useNavigationState(tabs => tabs.routes[tabs.index].key === route.key);
    const openVisitCount = useRecordCount(useAccount().visitStore, isVisitOpen);
    const resetKey = `${isTabSelected} ${openVisitCount}`;
    const [search, setSearch] = useState({ resetKey, text: "" });

    if (search.resetKey !== resetKey) {
        setSearch({ resetKey, text: "" });
    }
    return [search.text, text => setSearch({ resetKey, text })];
};
