import { mdiPrinterOffOutline } from "@mdi/js";
import { useState } from "react";
import { useLocation, useSearchParams } from "react-router";
import { useApiQuery } from "../../Api/queries.js";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { OrderListSheet } from "./OrderListSheet.jsx";
import { OrderSheet } from "./OrderSheet.jsx";
import { PrintLayout } from "./PrintLayout.jsx";
import { useOrderFilters } from "./useOrderFilters.js";

const LAYOUT_OPTIONS = [
    { value: "list", label: "List" },
    { value: "orders", label: "One order a page" },
];

const SingleOrderPrint = ({ id }) => {
    const orderPath = `/orders/${encodeURIComponent(id)}`;
    const query = useApiQuery(orderPath);
    return (
        <PrintLayout
            title={query.data?.order_reference ?? "Order"}
            backPath={orderPath}
            canPrint={Boolean(query.data)}
        >
            <QueryContent query={query}>{order => <OrderSheet order={order} />}</QueryContent>
        </PrintLayout>
    );
};

const OrderListPrint = () => {
    const { filters } = useOrderFilters();
    const { search } = useLocation();
    const query = useApiQuery("/orders/print", filters);
    const [layout, setLayout] = useState("list");

    const renderSheets = list => {
        if (list.rows.length === 0) {
            return (
                <EmptyState
                    icon={mdiPrinterOffOutline}
                    title="Nothing to print"
                    description="No order fits these filters. Go back and choose other dates."
                />
            );
        }
        if (layout === "list") {
            return <OrderListSheet list={list} filters={filters} />;
        }
        return list.rows.map(order => <OrderSheet key={order.id} order={order} />);
    };

    return (
        <PrintLayout
            title="Orders"
            isLandscape={layout === "list"}
            backPath={`/orders${search}`}
            canPrint={query.data?.rows.length > 0}
            options={
                <FilterChips
                    label="Layout"
                    options={LAYOUT_OPTIONS}
                    value={layout}
                    onChange={setLayout}
                />
            }
        >
            <QueryContent query={query}>{renderSheets}</QueryContent>
        </PrintLayout>
    );
};

/** Prints the order in the `id` parameter, or else the list that the other parameters filter. */
export const OrderPrintPage = () => {
    const [searchParams] = useSearchParams();
    const id = searchParams.get("id");
    return id ? <SingleOrderPrint id={id} /> : <OrderListPrint />;
};
