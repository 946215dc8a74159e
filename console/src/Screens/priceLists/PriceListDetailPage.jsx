import { Group } from "@mantine/core";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { useParams } from "react-router";
import { useApiQuery } from "../../Api/queries.js";
import { ActiveBadge } from "../../Components/ActiveBadge.jsx";
import { DownloadMenu } from "../../Components/DownloadMenu.jsx";
import { ImportButton } from "../../Components/ImportButton.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { RecordPageFallback } from "../errors/RecordPageFallback.jsx";
import { PriceGrid } from "./PriceGrid.jsx";
import { PriceListMenu } from "./PriceListMenu.jsx";

const PARENT_LINK = { label: "Price lists", to: "/price-lists" };

const formatSummary = ({ price_count, product_count, customer_count }) =>
    `${formatNumber(price_count)} of ${formatCount(product_count, "product")} priced · used by ${formatCount(customer_count, "customer")}`;

export const PriceListDetailPage = () => {
    const query = useApiQuery(`/price-lists/${encodeURIComponent(useParams().id)}`);
    const priceList = query.data;

    if (!priceList) {
        return <RecordPageFallback title="Price list" parent={PARENT_LINK} query={query} />;
    }
    return (
        <>
            <PageHeader
                title={priceList.name}
                subtitle={formatSummary(priceList)}
                parent={PARENT_LINK}
                badge={
                    <Group gap={4}>
                        <ActiveBadge active={priceList.active} />
                        <PriceListMenu priceList={priceList} />
                    </Group>
                }
            >
                <ImportButton to={`/price-lists/import?price_list_id=${priceList.id}`} />
                <DownloadMenu
                    path="/downloads/price-items"
                    params={{ price_list_id: priceList.id }}
                />
            </PageHeader>
            <PriceGrid key={priceList.id} priceList={priceList} />
        </>
    );
};
