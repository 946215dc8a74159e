import { notifications } from "@mantine/notifications";
import { mdiCheck, mdiExclamation } from "@mdi/js";
import { Icon } from "./Icon.jsx";

const ERROR_DURATION_MS = 10_000;
const COMMON_OPTIONS = { withBorder: true, closeButtonProps: { "aria-label": "Dismiss" } };

export const showToast = message =>
    notifications.show({
        ...COMMON_OPTIONS,
        message,
        role: "status",
        color: "green",
        icon: <Icon path={mdiCheck} size={18} />,
    });

export const showErrorToast = error =>
    notifications.show({
        ...COMMON_OPTIONS,
        message: error.message,
        color: "red",
        icon: <Icon path={mdiExclamation} size={18} />,
        autoClose: ERROR_DURATION_MS,
    });
