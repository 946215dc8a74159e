import { useStore } from "zustand";
import { useSyncStatus } from "../Hooks/useAccount.js";
import { useServices } from "../Hooks/useServices.js";
import { ActivationScreen } from "../Screens/activation/ActivationScreen.jsx";
import { FirstSyncScreen } from "../Screens/activation/FirstSyncScreen.jsx";
import { LaunchScreen } from "../Screens/activation/LaunchScreen.jsx";
import { MissingServerScreen } from "../Screens/activation/MissingServerScreen.jsx";
import { StartFailureScreen } from "../Screens/activation/StartFailureScreen.jsx";
import { UpdateRequiredScreen } from "../Screens/activation/UpdateRequiredScreen.jsx";
import { MainStack } from "./MainStack.jsx";

const AccountRoutes = () => {
    const hasSynced = useSyncStatus(status => status.lastSyncAt !== null);
    return hasSynced ? <MainStack /> : <FirstSyncScreen />;
};

/** Each gate replaces the navigator, so neither Back nor a gesture can get past it. */
export const RootRoutes = () => {
    const { appStore, sessionStore, serverUrl } = useServices();
    const { isStarted, startError, account } = useStore(appStore);
    const isUpdateRequired = useStore(sessionStore, state => state.isUpdateRequired);

    if (!serverUrl) {
        return <MissingServerScreen />;
    }
    if (startError) {
        return <StartFailureScreen />;
    }
    if (!isStarted) {
        return <LaunchScreen />;
    }
    if (isUpdateRequired) {
        return <UpdateRequiredScreen />;
    }
    return account ? <AccountRoutes /> : <ActivationScreen />;
};
