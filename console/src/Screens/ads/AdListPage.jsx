import { Avatar, Group, Text } from "@mantine/core";
import { mdiBullhornOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { useState } from "react";
import { useListQuery } from "../../Api/queries.js";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { PublicationBadge, WITHDRAWAL_WORDING } from "../../Components/PublicationBadge.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { formatDateRange } from "../../Components/table/dateRanges.js";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";
import { RowButton } from "../../Components/table/RowButton.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { useUrlState } from "../../Hooks/useUrlState.js";

const AdDrawer = createLazyComponent(() => import("./AdDrawer.jsx"), "AdDrawer");

const AdSummary = ({ ad, onOpen }) => (
    <Group gap="sm" wrap="nowrap">
        <Avatar src={ad.image_path} alt="" size={40} radius="md" color="blue">
            <Icon path={mdiBullhornOutline} />
        </Avatar>
        <div style={{ overflowWrap: "anywhere" }}>
            <RowButton onClick={onOpen}>{ad.title}</RowButton>
            <Text size="xs" c="dimmed">
                {ad.text}
            </Text>
        </div>
    </Group>
);

const buildColumns = (openDrawer, formatDate) => [
    {
        key: "title",
        header: "Ad",
        render: ad => <AdSummary ad={ad} onOpen={() => openDrawer(ad)} />,
    },
    {
        key: "link_url",
        header: "Link",
        isHiddenOnPhone: true,
        render: ad => (
            <Text inherit truncate maw={220}>
                {ad.link_url}
            </Text>
        ),
    },
    {
        key: "dates",
        header: "Dates",
        isNoWrap: true,
        render: ad => formatDateRange({ from: ad.start_date, to: ad.end_date }, formatDate),
    },
    {
        key: "status",
        header: "Status",
        width: 130,
        render: ad => (
            <PublicationBadge active={ad.active} firstDate={ad.start_date} lastDate={ad.end_date} />
        ),
    },
];

export const AdListPage = () => {
    const urlState = useUrlState({ search: "" });
    const query = useListQuery("/ads", urlState.values);
    const { formatDate } = useDates();
    const [drawerProps, setDrawerProps] = useState(null);
    const openDrawer = ad => setDrawerProps({ ad });

    return (
        <>
            <PageHeader title="Ads">
                <AddButton onClick={() => openDrawer()}>Create ad</AddButton>
            </PageHeader>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Title or text" />
                </FilterBar>
                <DataTable
                    label="Ads"
                    query={query}
                    urlState={urlState}
                    columns={buildColumns(openDrawer, formatDate)}
                    onRowClick={openDrawer}
                    renderActions={ad => (
                        <RecordMenu
                            path="/ads"
                            record={{ ...ad, name: ad.title }}
                            wording={WITHDRAWAL_WORDING}
                            onEdit={() => openDrawer(ad)}
                            deactivationText="The banner leaves the phones at their next sync. Its text, image and dates stay here, and you can publish it again."
                        />
                    )}
                    renderSummary={({ total_count }) => formatCount(total_count, "ad")}
                    emptyState={
                        <EmptyState
                            icon={mdiBullhornOutline}
                            title="No ads yet"
                            description="Keep a promotion in front of your salespeople with a banner on Home and the lists. It never shows while they take an order."
                        >
                            <AddButton variant="outline" onClick={() => openDrawer()}>
                                Create the first ad
                            </AddButton>
                        </EmptyState>
                    }
                />
            </Card>
            {drawerProps && <AdDrawer {...drawerProps} onClose={() => setDrawerProps(null)} />}
        </>
    );
};
