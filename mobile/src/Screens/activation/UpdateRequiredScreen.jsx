import { useStore } from "zustand";
import { Badge } from "../../Components/Badge.jsx";
import { BlockingMessage } from "../../Components/BlockingMessage.jsx";
import { STORE_URL } from "../../Config/deployment.js";
import { useOpenLink } from "../../Hooks/useOpenLink.js";
import { useServices } from "../../Hooks/useServices.js";

export const UpdateRequiredScreen = () => {
    const { sessionStore, appVersion } = useServices();
    const minVersion = useStore(sessionStore, state => state.minVersion);
    const openStore = useOpenLink(
        STORE_URL,
        "Could not open the store. Open it yourself and search for Sambang.",
    );

    return (
        <BlockingMessage
            icon="cellphone-arrow-down"
            title="Update required"
            message="Install the new version of Sambang to keep working. Your orders stay on this phone."
            actionLabel="Open the store"
            onAction={openStore}
        >
            <Badge label={`Installed ${appVersion} · Required ${minVersion}`} tone="inverse" />
        </BlockingMessage>
    );
};
