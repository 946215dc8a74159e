import { Text } from "@mantine/core";
import { mdiNewspaperVariantOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { NEWS_VISIBLE_DAYS } from "@sambang/domain/news";
import dayjs from "dayjs";
import { useState } from "react";
import { useListQuery } from "../../Api/queries.js";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { PublicationBadge, WITHDRAWAL_WORDING } from "../../Components/PublicationBadge.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";
import { RowButton } from "../../Components/table/RowButton.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { ISO_DATE_FORMAT, useDates } from "../../Hooks/useDates.js";
import { useUrlState } from "../../Hooks/useUrlState.js";

const NewsDrawer = createLazyComponent(() => import("./NewsDrawer.jsx"), "NewsDrawer");

const getLastVisibleDate = news =>
    dayjs(news.publish_date).add(NEWS_VISIBLE_DAYS, "day").format(ISO_DATE_FORMAT);

const buildColumns = (openDrawer, formatDate) => [
    {
        key: "title",
        header: "News",
        render: news => (
            <>
                <RowButton onClick={() => openDrawer(news)}>{news.title}</RowButton>
                <Text size="xs" c="dimmed" lineClamp={1}>
                    {news.body}
                </Text>
            </>
        ),
    },
    {
        key: "publish_date",
        header: "Publish date",
        width: 140,
        render: news => formatDate(news.publish_date),
    },
    {
        key: "status",
        header: "Status",
        width: 130,
        render: news => (
            <PublicationBadge
                active={news.active}
                firstDate={news.publish_date}
                lastDate={getLastVisibleDate(news)}
            />
        ),
    },
];

export const NewsListPage = () => {
    const urlState = useUrlState({ search: "" });
    const query = useListQuery("/news", urlState.values);
    const { formatDate } = useDates();
    const [drawerProps, setDrawerProps] = useState(null);
    const openDrawer = news => setDrawerProps({ news });

    return (
        <>
            <PageHeader title="News">
                <AddButton onClick={() => openDrawer()}>Post news</AddButton>
            </PageHeader>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Title or message" />
                </FilterBar>
                <DataTable
                    label="News"
                    query={query}
                    urlState={urlState}
                    columns={buildColumns(openDrawer, formatDate)}
                    onRowClick={openDrawer}
                    renderActions={news => (
                        <RecordMenu
                            path="/news"
                            record={{ ...news, name: news.title }}
                            wording={WITHDRAWAL_WORDING}
                            onEdit={() => openDrawer(news)}
                            deactivationText="It leaves the phones at their next sync. It stays in this list, and you can publish it again."
                        />
                    )}
                    renderSummary={({ total_count }) => formatCount(total_count, "news item")}
                    emptyState={
                        <EmptyState
                            icon={mdiNewspaperVariantOutline}
                            title="No news yet"
                            description="Tell every salesperson about a price change, a stock-out or a holiday. It reaches their phones at the next sync."
                        >
                            <AddButton variant="outline" onClick={() => openDrawer()}>
                                Write the first post
                            </AddButton>
                        </EmptyState>
                    }
                />
            </Card>
            {drawerProps && <NewsDrawer {...drawerProps} onClose={() => setDrawerProps(null)} />}
        </>
    );
};
