import { Fieldset, Stack } from "@mantine/core";
import { mdiTableQuestion } from "@mdi/js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { ErrorState } from "../../Components/ErrorState.jsx";
import { SkeletonRows } from "../../Components/SkeletonRows.jsx";
import { ColumnMapping } from "./ColumnMapping.jsx";
import { FileChooser } from "./FileChooser.jsx";
import { FileSummary } from "./FileSummary.jsx";
import { ImportActions } from "./ImportActions.jsx";
import { ImportProgress } from "./ImportProgress.jsx";
import { PreviewTable } from "./PreviewTable.jsx";
import { PriceListQuestion } from "./PriceListQuestion.jsx";
import { PriceQuestions } from "./PriceQuestions.jsx";
import { SheetChoice } from "./SheetChoice.jsx";
import { useImport } from "./useImport.js";

export const ImportReview = ({ resource, upload, onSelectFile, onCancel, onImported }) => {
    const { options, previewQuery, saveMutation, uploadedFraction, changeOptions, changeLayout } =
        useImport(resource, upload, onImported);
    const { data: preview, error, isFetching } = previewQuery;

    // An error with fields is about the file itself, so sending it again cannot help.
    if (error?.fields) {
        return (
            <FileChooser
                resource={resource}
                errorMessage={`${upload.file.name}: ${error.message}`}
                onSelectFile={onSelectFile}
            />
        );
    }

    // A corrected copy of the same file keeps the user's answers.
    const replaceFile = file =>
        onSelectFile(file, file.name === upload.file.name ? options : undefined);

    const renderQuestions = () => {
        const questionProps = { preview, options, onChange: changeOptions };
        return (
            <>
                <ColumnMapping
                    {...questionProps}
                    resource={resource}
                    onLayoutChange={changeLayout}
                />
                {resource === "price-items" && <PriceQuestions {...questionProps} />}
                {resource === "customers" && !("price_list" in preview.table.mapping) && (
                    <Card>
                        <PriceListQuestion
                            {...questionProps}
                            label="Price list for new customers"
                            maw={420}
                        />
                    </Card>
                )}
            </>
        );
    };

    const renderRows = () => {
        if (error) {
            return <ErrorState query={previewQuery} />;
        }
        if (!preview) {
            return (
                <Stack>
                    <ImportProgress
                        uploadedFraction={uploadedFraction}
                        taskLabel="Checking the rows…"
                    />
                    <SkeletonRows />
                </Stack>
            );
        }
        if (Object.keys(preview.questions).length > 0) {
            return (
                <EmptyState
                    py="xl"
                    icon={mdiTableQuestion}
                    title={preview.table ? "Complete the marked choices" : "Choose a sheet"}
                    description="The rows then appear here, so that you can check them before you import."
                />
            );
        }
        return (
            <PreviewTable
                key={previewQuery.dataUpdatedAt}
                resource={resource}
                preview={preview}
                isBusy={isFetching}
            />
        );
    };

    return (
        <>
            <Fieldset variant="unstyled" m={0} miw={0} disabled={saveMutation.isPending}>
                <Stack>
                    <FileSummary file={upload.file} preview={preview} onSelectFile={replaceFile} />
                    {preview?.sheets.length > 1 && (
                        <SheetChoice
                            sheets={preview.sheets}
                            value={options.sheet ?? preview.table?.sheet}
                            onChange={sheet => changeLayout({ sheet, header_row: undefined })}
                        />
                    )}
                    {preview?.table && renderQuestions()}
                </Stack>
            </Fieldset>
            <Card>{renderRows()}</Card>
            {preview && (
                <ImportActions
                    preview={preview}
                    isChecking={isFetching}
                    saveMutation={saveMutation}
                    uploadedFraction={uploadedFraction}
                    onCancel={onCancel}
                />
            )}
        </>
    );
};
