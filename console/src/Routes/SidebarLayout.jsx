import { ActionIcon, Drawer } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiMenu } from "@mdi/js";
import { useRef } from "react";
import { Outlet } from "react-router";
import { Brand } from "../Components/Brand.jsx";
import { Icon } from "../Components/Icon.jsx";
import { useSession } from "../Hooks/useSession.js";
import { SetupReminder } from "../Screens/setup/SetupReminder.jsx";
import { Sidebar } from "./Sidebar.jsx";
import classes from "./SidebarLayout.module.css";

export const SidebarLayout = () => {
    const { distributor } = useSession();
    const [isMenuOpen, menu] = useDisclosure(false);
    const contentRef = useRef(null);
    // The next Tab then reaches the page, instead of the remaining links of the sidebar.
    const focusContent = () => contentRef.current.focus({ preventScroll: true });

    return (
        <>
            <a href="#content" className={classes.skipLink}>
                Skip to content
            </a>
            <aside className={classes.sidebar}>
                <Sidebar onNavigate={focusContent} />
            </aside>
            <header className={classes.topBar}>
                <ActionIcon
                    aria-label="Open menu"
                    variant="transparent"
                    c="white"
                    size={44}
                    onClick={menu.open}
                >
                    <Icon path={mdiMenu} size={24} />
                </ActionIcon>
                <Brand caption={`Code ${distributor.code}`} />
            </header>
            <Drawer.Root opened={isMenuOpen} onClose={menu.close} size={264}>
                <Drawer.Overlay />
                <Drawer.Content aria-label="Menu">
                    <Sidebar onNavigate={menu.close} />
                </Drawer.Content>
            </Drawer.Root>
            <main ref={contentRef} id="content" tabIndex={-1} className={classes.content}>
                <SetupReminder />
                <Outlet />
            </main>
        </>
    );
};
