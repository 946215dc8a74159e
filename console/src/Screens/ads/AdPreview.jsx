import { Paper, Skeleton, Stack, Text } from "@mantine/core";
import {
    mdiChevronRight,
    mdiClipboardTextOutline,
    mdiCogOutline,
    mdiHomeVariant,
    mdiNewspaperVariantOutline,
    mdiStorefrontOutline,
} from "@mdi/js";
import { useFormikContext } from "formik";
import { Icon } from "../../Components/Icon.jsx";
import { PhonePreview } from "../../Components/PhonePreview.jsx";
import classes from "./AdPreview.module.css";

const PHONE_TAB_ICONS = {
    Home: mdiHomeVariant,
    Customers: mdiStorefrontOutline,
    Orders: mdiClipboardTextOutline,
    News: mdiNewspaperVariantOutline,
    Settings: mdiCogOutline,
};

const HOME_CARD_LABELS = ["Orders today", "Today's route", "Latest news"];

const AdBanner = ({ title, text, link_url, image }) => (
    <div className={classes.banner}>
        <span className={classes.adLabel}>Ad</span>
        <div className={classes.bannerText}>
            <Text size="sm" fw={500} truncate>
                {title || "Your title"}
            </Text>
            <Text size="xs" c="dimmed" truncate>
                {text || "One line of text"}
            </Text>
        </div>
        {image && <img src={image.url} alt="Ad image" className={classes.image} />}
        {link_url.trim() && <Icon path={mdiChevronRight} size={24} />}
    </div>
);

const TabBar = () => (
    <div className={classes.tabBar} aria-hidden>
        {Object.entries(PHONE_TAB_ICONS).map(([label, icon]) => (
            <span key={label} className={classes.tab}>
                <Icon path={icon} size={24} />
                {label}
            </span>
        ))}
    </div>
);

export const AdPreview = () => {
    const { values } = useFormikContext();
    const footer = (
        <>
            <AdBanner {...values} />
            <TabBar />
        </>
    );
    return (
        <PhonePreview title="Good morning" footer={footer}>
            <Stack gap="sm" aria-hidden>
                {HOME_CARD_LABELS.map(label => (
                    <Paper key={label} radius="lg" shadow="xs" p="md">
                        <Text size="xs" c="dimmed">
                            {label}
                        </Text>
                        <Skeleton animate={false} height={12} width="70%" mt="xs" />
                        <Skeleton animate={false} height={8} width="45%" mt="xs" />
                    </Paper>
                ))}
            </Stack>
        </PhonePreview>
    );
};
