import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { Card } from "../../Components/Card.jsx";
import { useSession } from "../../Hooks/useSession.js";
import { RoleBadge } from "./RoleBadge.jsx";
import { PasswordChangeDrawer } from "./settingsDrawers.js";
import { SettingsTable } from "./SettingsTable.jsx";

export const AccountCard = () => {
    const { admin } = useSession();
    const [isDrawerOpen, drawer] = useDisclosure();
    return (
        <Card
            title="Your account"
            aside={
                <Button variant="outline" onClick={drawer.open}>
                    Change password
                </Button>
            }
        >
            <SettingsTable
                valuesByLabel={{ Email: admin.email, Role: <RoleBadge account={admin} /> }}
            />
            {isDrawerOpen && <PasswordChangeDrawer onClose={drawer.close} />}
        </Card>
    );
};
