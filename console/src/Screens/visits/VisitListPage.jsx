import { Tabs } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { RouteCustomerList } from "./RouteCustomerList.jsx";
import { VisitList } from "./VisitList.jsx";

export const VisitListPage = () => {
    const { values, setValues } = useUrlState({ tab: "visits" });
    return (
        <>
            <PageHeader title="Visits" />
            <Card pt="xs">
                <Tabs
                    value={values.tab === "route" ? "route" : "visits"}
                    onChange={tab => setValues({ tab })}
                    keepMounted={false}
                >
                    <Tabs.List mb="md">
                        <Tabs.Tab value="visits" h={44} fz="md" fw={500}>
                            Visits made
                        </Tabs.Tab>
                        <Tabs.Tab value="route" h={44} fz="md" fw={500}>
                            Route customers
                        </Tabs.Tab>
                    </Tabs.List>
                    <Tabs.Panel value="visits">
                        <VisitList />
                    </Tabs.Panel>
                    <Tabs.Panel value="route">
                        <RouteCustomerList />
                    </Tabs.Panel>
                </Tabs>
            </Card>
        </>
    );
};
