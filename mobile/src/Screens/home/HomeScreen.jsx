import { Card } from "../../Components/Card.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { SyncRefreshControl } from "../../Components/SyncRefreshControl.jsx";
import { Text } from "../../Components/Text.jsx";
import { formatDayAndTime } from "../../Formats/dates.js";
import { useAccount, useRecords, useSyncStatus } from "../../Hooks/useAccount.js";
import { useToday } from "../../Hooks/useToday.js";
import { NoCustomersState } from "../customers/NoCustomersState.jsx";
import { OvernightVisitPrompt } from "../visits/OvernightVisitPrompt.jsx";
import { DaySummaryCard } from "./DaySummaryCard.jsx";
import { Greeting } from "./Greeting.jsx";
import { HomeHeader } from "./HomeHeader.jsx";
import { HomeNotices } from "./HomeNotices.jsx";
import { LatestNewsCard } from "./LatestNewsCard.jsx";
import { OpenVisitCard } from "./OpenVisitCard.jsx";
import { RouteSection } from "./RouteSection.jsx";

export const HomeScreen = () => {
    const customers = useRecords(useAccount().customerStore);
    const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
    const today = useToday();

    return (
        <Screen header={<HomeHeader />} hasAd>
            <ScrollContent refreshControl={<SyncRefreshControl />}>
                <Greeting />
                <DaySummaryCard customerCount={customers.size} />
                <HomeNotices />
                <OpenVisitCard />
                {customers.size > 0 ? (
                    <RouteSection customers={customers} />
                ) : (
                    <Card>
                        <NoCustomersState />
                    </Card>
                )}
                <LatestNewsCard />
                <Text variant="caption" color="secondary" align="center">
                    Last sync: {formatDayAndTime(lastSyncAt, today)}
                </Text>
            </ScrollContent>
            <OvernightVisitPrompt />
        </Screen>
    );
};
