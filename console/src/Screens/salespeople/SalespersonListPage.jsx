import { mdiAccountGroupOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { AUTO_REFRESH, useListQuery } from "../../Api/queries.js";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { buildSalespersonColumns } from "./salespersonColumns.jsx";
import { SalespersonMenu } from "./SalespersonMenu.jsx";
import { useSalespersonActions } from "./useSalespersonActions.jsx";

const URL_DEFAULTS = { search: "", status: "", sort: "code", direction: "asc" };

const STATUS_OPTIONS = [
    { value: "", label: "All" },
    { value: "active", label: "Active" },
    { value: "pending", label: "Pending" },
    { value: "disabled", label: "Disabled" },
];

export const SalespersonListPage = () => {
    const urlState = useUrlState(URL_DEFAULTS);
    const query = useListQuery("/salespeople", urlState.values, AUTO_REFRESH);
    const { actions, dialog } = useSalespersonActions();

    return (
        <>
            <PageHeader title="Salespeople">
                <AddButton onClick={actions.addSalesperson}>Add salesperson</AddButton>
            </PageHeader>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Name or code" />
                    <FilterChips
                        label="Status"
                        options={STATUS_OPTIONS}
                        value={urlState.values.status}
                        onChange={status => urlState.setValues({ status })}
                    />
                </FilterBar>
                <DataTable
                    label="Salespeople"
                    query={query}
                    urlState={urlState}
                    columns={buildSalespersonColumns(actions)}
                    onRowClick={actions.editSalesperson}
                    renderActions={salesperson => (
                        <SalespersonMenu salesperson={salesperson} actions={actions} />
                    )}
                    renderSummary={({ total_count }) =>
                        formatCount(total_count, "salesperson", "salespeople")
                    }
                    emptyState={
                        <EmptyState
                            icon={mdiAccountGroupOutline}
                            title="No salespeople yet"
                            description="Add each person who visits shops. You get the codes that activate the app on their phone."
                        >
                            <AddButton variant="outline" onClick={actions.addSalesperson}>
                                Add the first one
                            </AddButton>
                        </EmptyState>
                    }
                />
            </Card>
            {dialog}
        </>
    );
};
