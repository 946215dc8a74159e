import { ActionIcon, Box, Group, Text } from "@mantine/core";
import {
    mdiAccountCircleOutline,
    mdiAccountGroupOutline,
    mdiBullhornOutline,
    mdiClipboardTextOutline,
    mdiCogOutline,
    mdiLogout,
    mdiNewspaperVariantOutline,
    mdiPackageVariantClosed,
    mdiStorefrontOutline,
    mdiTagOutline,
    mdiViewDashboardOutline,
    mdiWalk,
} from "@mdi/js";
import { Form, NavLink } from "react-router";
import { Brand } from "../Components/Brand.jsx";
import { Icon } from "../Components/Icon.jsx";
import { useSession } from "../Hooks/useSession.js";
import { ROLE_LABELS } from "../Screens/settings/accountRoles.js";
import classes from "./Sidebar.module.css";

export const Sidebar = ({ onNavigate }) => {
    const { admin, distributor } = useSession();
    const [emailName, emailDomain] = admin.email.split("@");

    const renderLink = (to, icon, label) => (
        <NavLink to={to} className={classes.link} onClick={onNavigate}>
            <Icon path={icon} />
            {label}
        </NavLink>
    );

    return (
        <div className={classes.root}>
            <Box px="xs">
                <Brand caption={`Code ${distributor.code}`} />
            </Box>
            <nav aria-label="Main" className={classes.navigation}>
                {renderLink("/", mdiViewDashboardOutline, "Dashboard")}
                {renderLink("/orders", mdiClipboardTextOutline, "Orders")}
                {renderLink("/visits", mdiWalk, "Visits")}
                <p className={classes.sectionLabel}>Master data</p>
                {renderLink("/customers", mdiStorefrontOutline, "Customers")}
                {renderLink("/products", mdiPackageVariantClosed, "Products")}
                {renderLink("/price-lists", mdiTagOutline, "Price lists")}
                {renderLink("/salespeople", mdiAccountGroupOutline, "Salespeople")}
                <p className={classes.sectionLabel}>To the phones</p>
                {renderLink("/news", mdiNewspaperVariantOutline, "News")}
                {renderLink("/ads", mdiBullhornOutline, "Ads")}
                <p className={classes.sectionLabel}>Company</p>
                {renderLink("/settings", mdiCogOutline, "Settings")}
            </nav>
            <Group gap="sm" pl="sm" wrap="nowrap">
                <Icon path={mdiAccountCircleOutline} />
                <Text size="sm" fw={500} flex={1}>
                    {ROLE_LABELS[admin.role]}
                </Text>
                <Form method="post" action="/sign-out" onSubmit={onNavigate}>
                    <ActionIcon
                        type="submit"
                        aria-label="Sign out"
                        title="Sign out"
                        color="white"
                        size={40}
                        display="flex"
                    >
                        <Icon path={mdiLogout} />
                    </ActionIcon>
                </Form>
            </Group>
            <Text size="xs" c="blue.1" pl="sm" style={{ overflowWrap: "anywhere" }}>
                {emailName}
                <wbr />@{emailDomain}
            </Text>
        </div>
    );
};
