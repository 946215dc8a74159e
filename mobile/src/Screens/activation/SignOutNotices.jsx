import { ERROR_CATALOGUE, ErrorCode } from "@sambang/domain/errors";
import { formatCount } from "@sambang/domain/formats";
import { useEffect, useState } from "react";
import { Notice } from "../../Components/Notice.jsx";
import { useServices } from "../../Hooks/useServices.js";

const NEXT_STEPS = {
    [ErrorCode.DEVICE_MISMATCH]: "Activate it again, or ask your admin.",
    [ErrorCode.SALESPERSON_DISABLED]: "You can activate again once it is enabled.",
    [ErrorCode.SESSION_EXPIRED]: "Your data is still on this phone.",
};

/** Says why the server signed the phone out, and how many unsent orders the phone still holds. */
export const SignOutNotices = ({ signOutCode }) => {
    const { sessionStore } = useServices();
    const [unsentCount, setUnsentCount] = useState(0);

    useEffect(() => {
        // The count is only a reassurance, so a failed read must not block activation.
        sessionStore.countUnsentOrders().then(setUnsentCount, () => {});
    }, [sessionStore]);

    return (
        <>
            {signOutCode && (
                <Notice
                    tone="warning"
                    title={ERROR_CATALOGUE[signOutCode].message}
                    message={NEXT_STEPS[signOutCode]}
                />
            )}
            {unsentCount > 0 && (
                <Notice
                    icon="cloud-upload-outline"
                    title={`${formatCount(unsentCount, "unsent order")} on this phone`}
                    message="Activate as the same salesperson to resume sending."
                />
            )}
        </>
    );
};
