import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../Components/Chip.jsx";
import { FilterBar } from "../../Components/FilterBar.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { SyncedList } from "../../Components/SyncedList.jsx";
import { spacing } from "../../Config/theme.js";
import { formatDay } from "../../Formats/dates.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { useToday } from "../../Hooks/useToday.js";
import { filterOrdersByDay, groupOrdersByDay } from "../../Stores/orderListSelectors.js";
import { listOwnOrderHeaders } from "../../Stores/orderSelectors.js";
import { DateFilterButton } from "./list/DateFilterButton.jsx";
import { DayHeading } from "./list/DayHeading.jsx";
import { NoOrdersState } from "./list/NoOrdersState.jsx";
import { StatusChips } from "./list/StatusChips.jsx";
import { OrderCard } from "./OrderCard.jsx";
import { UnreadableOrdersNotice } from "./UnreadableOrdersNotice.jsx";

const getRowType = row => row.type;

const renderRow = ({ item }) =>
    item.type === "day" ? <DayHeading day={item.day} /> : <OrderCard header={item.header} />;

const buildRows = days =>
    days.flatMap(day => [
        { type: "day", id: day.startsAt, day },
        ...day.headers.map(header => ({ type: "order", id: header.id, header })),
    ]);

/** Takes the optional route parameters `status` and `dateKey`, which are its filters. */
export const OrdersScreen = ({ navigation, route }) => {
    const { status, dateKey } = route.params ?? {};
    const { orderStore, historyStore, voidStore, salespersonId } = useAccount();
    const orders = useRecordsWhileFocused(orderStore);
    const history = useRecordsWhileFocused(historyStore);
    const voids = useRecords(voidStore);
    const today = useToday();

    const headers = useMemo(
        () => filterOrdersByDay(listOwnOrderHeaders({ orders, history }, salespersonId), dateKey),
        [orders, history, salespersonId, dateKey],
    );
    const rows = useMemo(() => {
        const matches = status ? headers.filter(header => header.status === status) : headers;
        return buildRows(groupOrdersByDay(matches, voids));
    }, [headers, status, voids]);

    const setDateKey = useCallback(value => navigation.setParams({ dateKey: value }), [navigation]);
    const isFiltered = Boolean(status || dateKey);

    return (
        <Screen
            title="Orders"
            hasAd
            headerAction={<DateFilterButton dateKey={dateKey} onChange={setDateKey} />}
        >
            {(isFiltered || headers.length > 0) && (
                <FilterBar key={dateKey}>
                    {dateKey && (
                        <Chip
                            label={formatDay(dateKey, today)}
                            accessibilityLabel={`Remove the date filter ${formatDay(dateKey, today)}`}
                            icon="close"
                            isSelected
                            onPress={() => setDateKey(undefined)}
                        />
                    )}
                    <StatusChips
                        headers={headers}
                        selectedStatus={status}
                        onSelect={value => navigation.setParams({ status: value })}
                    />
                </FilterBar>
            )}
            <UnreadableOrdersNotice style={styles.notice} />
            <SyncedList
                data={rows}
                renderItem={renderRow}
                getItemType={getRowType}
                filterKey={`${status} ${dateKey}`}
                emptyState={
                    <NoOrdersState
                        isFiltered={isFiltered}
                        onShowAll={() => navigation.replaceParams({})}
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
