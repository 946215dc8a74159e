import { EmptyState } from "../../Components/EmptyState.jsx";
import { SyncNowButton } from "../../Components/SyncNowButton.jsx";

export const NoCustomersState = () => (
    <EmptyState
        icon="storefront-outline"
        title="No customers yet – ask your admin to add them on the console"
    >
        <SyncNowButton />
    </EmptyState>
);
