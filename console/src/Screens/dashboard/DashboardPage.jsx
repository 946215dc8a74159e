import { SetupChecklist } from "../setup/SetupChecklist.jsx";
import { useSetupQuery } from "../setup/useSetupQuery.js";
import { Dashboard } from "./Dashboard.jsx";
import { DashboardSkeleton } from "./DashboardSkeleton.jsx";

// The last step of the checklist is completed on a phone, while the clerk watches this page.
const SETUP_REFRESH_INTERVAL_MS = 5_000;

export const DashboardPage = () => {
    const { data: setup, isFetched } = useSetupQuery({
        refetchInterval: ({ state }) => !state.data?.has_phone && SETUP_REFRESH_INTERVAL_MS,
    });
    if (!isFetched) {
        return <DashboardSkeleton hasHeader />;
    }
    return setup?.nextStep ? <SetupChecklist {...setup} /> : <Dashboard />;
};
