import { Text } from "@mantine/core";
import { mdiBattery80, mdiSignal } from "@mdi/js";
import { Icon } from "./Icon.jsx";
import classes from "./PhonePreview.module.css";

/** The width of a FormDrawer that holds a PreviewLayout. */
export const PREVIEW_DRAWER_WIDTH = 880;

/** Puts the form fields in `children` beside `preview`, or above it on a narrow screen. */
export const PreviewLayout = ({ preview, children }) => (
    <div className={classes.layout}>
        <div className={classes.fields}>{children}</div>
        {preview}
    </div>
);

/** Draws a screen of the phone app at the width of the smallest supported phone. */
export const PhonePreview = ({ title, headerIcon, footer, children }) => (
    <figure className={classes.preview}>
        <Text component="figcaption" size="xs" c="dimmed" fw={500} mb={4}>
            Preview on the phone
        </Text>
        <div className={classes.device}>
            <div className={classes.statusBar}>
                <Icon path={mdiSignal} size={12} />
                <Icon path={mdiBattery80} size={12} />
            </div>
            <div className={classes.header}>
                {headerIcon && <Icon path={headerIcon} size={24} />}
                {title}
            </div>
            <div className={classes.content} tabIndex={0}>
                {children}
            </div>
            {footer}
        </div>
    </figure>
);
