import { Anchor } from "@mantine/core";
import { mdiTagOutline } from "@mdi/js";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { useState } from "react";
import { Link, useNavigate } from "react-router";
import { useListQuery } from "../../Api/queries.js";
import { ActiveBadge } from "../../Components/ActiveBadge.jsx";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { DownloadMenu } from "../../Components/DownloadMenu.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { ImportButton } from "../../Components/ImportButton.jsx";
import { MutedText } from "../../Components/MutedText.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { ActiveFilterChips } from "../../Components/table/ActiveFilterChips.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { CustomerCountLink } from "../customers/CustomerCountLink.jsx";
import { PriceListDrawer } from "./priceListDrawers.js";
import { PriceListMenu } from "./PriceListMenu.jsx";

const URL_DEFAULTS = { search: "", active: "", sort: "name", direction: "asc" };

const renderMissingPrices = ({ id, product_count, price_count }) =>
    product_count === price_count ? (
        <MutedText>None</MutedText>
    ) : (
        <Anchor component={Link} to={`/price-lists/${id}?has_price=false`} c="orange">
            {formatCount(product_count - price_count, "product")}
        </Anchor>
    );

const COLUMNS = [
    {
        key: "name",
        header: "Name",
        isSortable: true,
        render: ({ id, name }) => (
            <Anchor component={Link} to={`/price-lists/${id}`}>
                {name}
            </Anchor>
        ),
    },
    {
        key: "price_count",
        header: "Prices",
        align: "right",
        isSortable: true,
        render: priceList => formatNumber(priceList.price_count),
    },
    {
        key: "missing_prices",
        header: "Without a price",
        align: "right",
        render: renderMissingPrices,
    },
    {
        key: "customer_count",
        header: "Used by",
        align: "right",
        isSortable: true,
        render: ({ id, customer_count }) => (
            <CustomerCountLink count={customer_count} filters={{ price_list_id: id }} />
        ),
    },
    {
        key: "active",
        header: "Status",
        width: 110,
        render: priceList => <ActiveBadge active={priceList.active} />,
    },
];

export const PriceListIndexPage = () => {
    const navigate = useNavigate();
    const urlState = useUrlState(URL_DEFAULTS);
    const query = useListQuery("/price-lists", urlState.values);
    const [isAdding, setIsAdding] = useState(false);
    const openPriceList = ({ id }) => navigate(`/price-lists/${id}`);

    return (
        <>
            <PageHeader title="Price lists">
                <ImportButton to="/price-lists/import" />
                <DownloadMenu path="/downloads/price-items" />
                <AddButton onClick={() => setIsAdding(true)}>Add price list</AddButton>
            </PageHeader>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Price list name" />
                    <ActiveFilterChips urlState={urlState} />
                </FilterBar>
                <DataTable
                    label="Price lists"
                    query={query}
                    urlState={urlState}
                    columns={COLUMNS}
                    onRowClick={openPriceList}
                    renderActions={priceList => <PriceListMenu priceList={priceList} />}
                    renderSummary={({ total_count }) => formatCount(total_count, "price list")}
                    emptyState={
                        <EmptyState
                            icon={mdiTagOutline}
                            title="No price lists yet"
                            description="Each customer buys at the prices of one list, such as Retail or Wholesale. Add a list, or import your prices from Excel or CSV."
                        >
                            <ImportButton to="/price-lists/import">Import prices</ImportButton>
                        </EmptyState>
                    }
                />
            </Card>
            {isAdding && (
                <PriceListDrawer onSaved={openPriceList} onClose={() => setIsAdding(false)} />
            )}
        </>
    );
};
