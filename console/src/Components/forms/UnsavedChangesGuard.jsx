import { useBeforeUnload, useBlocker } from "react-router";
import { DiscardDialog } from "./DiscardDialog.jsx";

const isLeavingPage = ({ currentLocation, nextLocation }) =>
    currentLocation.pathname !== nextLocation.pathname;

const requestUnloadPrompt = event => event.preventDefault();

/** Asks before the page is left. Mount it only while there are unsaved changes. */
export const UnsavedChangesGuard = () => {
    const blocker = useBlocker(isLeavingPage);
    useBeforeUnload(requestUnloadPrompt);
    if (blocker.state !== "blocked") {
        return null;
    }
    return <DiscardDialog onDiscard={() => blocker.proceed()} onClose={() => blocker.reset()} />;
};
