import { Button } from "@mantine/core";
import { mdiCheck } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { IMPORT_RESOURCES } from "./importResources.js";
import { PagedRowTable } from "./PagedRowTable.jsx";
import { ResultCounts } from "./ResultCounts.jsx";
import { countChangedRows } from "./rowResults.js";

const ERROR_COLUMNS = [
    { key: "row", header: "Row", width: 76 },
    { key: "column", header: "Column", width: 200 },
    { key: "message", header: "Problem", isPrimary: true },
];

export const ImportResult = ({ resource, report, onReset }) => {
    const { parent } = IMPORT_RESOURCES[resource];
    return (
        <>
            <Card>
                <EmptyState
                    role="status"
                    color="green"
                    py={40}
                    icon={mdiCheck}
                    title={`${formatCount(countChangedRows(report), "row")} imported`}
                    description="The phones get the changes at their next sync."
                >
                    <ResultCounts report={report} w="100%" justify="center" mb="sm" />
                    <Button variant="outline" onClick={onReset}>
                        Import another file
                    </Button>
                    <Button component={Link} to={parent.to}>
                        View {parent.label.toLowerCase()}
                    </Button>
                </EmptyState>
            </Card>
            {report.invalid_count > 0 && (
                <Card title={`${formatCount(report.invalid_count, "row")} skipped`}>
                    <PagedRowTable
                        label="Skipped rows"
                        columns={ERROR_COLUMNS}
                        rows={report.errors.map((error, id) => ({ ...error, id }))}
                    />
                </Card>
            )}
        </>
    );
};
