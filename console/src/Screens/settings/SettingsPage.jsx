import { SimpleGrid, Stack } from "@mantine/core";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { useSession } from "../../Hooks/useSession.js";
import { AccountCard } from "./AccountCard.jsx";
import { isOwnerAccount } from "./accountRoles.js";
import { CompanyCard } from "./CompanyCard.jsx";
import { StaffCard } from "./StaffCard.jsx";

export const SettingsPage = () => {
    const isOwner = isOwnerAccount(useSession().admin);
    return (
        <>
            <PageHeader
                title="Settings"
                subtitle={!isOwner && "The owner manages company details and staff accounts."}
            />
            <Stack>
                <SimpleGrid cols={{ base: 1, sm: 2 }}>
                    {isOwner && <CompanyCard />}
                    <AccountCard />
                </SimpleGrid>
                {isOwner && <StaffCard />}
            </Stack>
        </>
    );
};
