import { useSyncNow } from "../Hooks/useSyncNow.js";
import { Button } from "./Button.jsx";

export const SyncNowButton = ({ variant = "outline" }) => {
    const syncNow = useSyncNow();
    return <Button label="Sync now" icon="sync" variant={variant} onPress={syncNow} />;
};
