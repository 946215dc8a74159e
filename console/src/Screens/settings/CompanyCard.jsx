import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { formatPercent } from "@sambang/domain/formats";
import { Card } from "../../Components/Card.jsx";
import { useSession } from "../../Hooks/useSession.js";
import { CompanyDrawer } from "./settingsDrawers.js";
import { SettingsTable } from "./SettingsTable.jsx";

export const CompanyCard = () => {
    const { distributor } = useSession();
    const [isDrawerOpen, drawer] = useDisclosure();
    return (
        <Card
            title="Company"
            aside={
                <Button variant="outline" onClick={drawer.open}>
                    Edit company
                </Button>
            }
        >
            <SettingsTable
                valuesByLabel={{
                    Name: distributor.name,
                    "Distributor code": distributor.code,
                    "Time zone": distributor.time_zone,
                    "Discount limit": formatPercent(distributor.max_discount_pct),
                }}
            />
            {isDrawerOpen && <CompanyDrawer distributor={distributor} onClose={drawer.close} />}
        </Card>
    );
};
