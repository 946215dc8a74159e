import { formatCount } from "@sambang/domain/formats";
import { useStore } from "zustand";
import { Notice } from "../../Components/Notice.jsx";
import { useAccount } from "../../Hooks/useAccount.js";

export const UnreadableOrdersNotice = ({ style }) => {
    const unreadableCount = useStore(useAccount().orderStore, state => state.unreadableCount);

    if (unreadableCount === 0) {
        return null;
    }
    return (
        <Notice
            tone="error"
            title={`${formatCount(unreadableCount, "order")} cannot be read on this phone`}
            message="Ask your office which orders arrived."
            style={style}
        />
    );
};
