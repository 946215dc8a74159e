import { BlockingMessage } from "../../Components/BlockingMessage.jsx";
import { useServices } from "../../Hooks/useServices.js";

export const StartFailureScreen = () => {
    const { startApp } = useServices();
    return (
        <BlockingMessage
            icon="database-alert-outline"
            title="Could not open your data"
            message="Free up some space and try again. Do not uninstall Sambang: that would delete any unsent orders."
            actionLabel="Try again"
            onAction={startApp}
        />
    );
};
