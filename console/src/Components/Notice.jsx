import { Alert } from "@mantine/core";
import {
    mdiAlertCircleOutline,
    mdiAlertOutline,
    mdiCheckCircleOutline,
    mdiInformationOutline,
} from "@mdi/js";
import { Icon } from "./Icon.jsx";
import { TONE_COLORS } from "./tones.js";

const TONE_ICONS = {
    neutral: mdiInformationOutline,
    info: mdiInformationOutline,
    success: mdiCheckCircleOutline,
    warning: mdiAlertOutline,
    error: mdiAlertCircleOutline,
};

/** A tinted message. Only the error tone has the alert role. */
export const Notice = ({ tone = "info", children, ...alertProps }) => (
    <Alert
        role={tone === "error" ? "alert" : "note"}
        color={TONE_COLORS[tone]}
        icon={<Icon path={TONE_ICONS[tone]} />}
        p="sm"
        styles={{ icon: { marginInlineEnd: 10 }, message: { color: "inherit" } }}
        {...alertProps}
    >
        {children}
    </Alert>
);
