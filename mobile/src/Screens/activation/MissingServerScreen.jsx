import { BlockingMessage } from "../../Components/BlockingMessage.jsx";

/** Shows in a release that was built without RELEASE_SERVER_URL. */
export const MissingServerScreen = () => (
    <BlockingMessage
        icon="server-off"
        title="No server address"
        message="This copy of Sambang was built without your office's server address. Ask your office for a new one."
    />
);
