import { Stack } from "@mantine/core";
import { randomId } from "@mantine/hooks";
import { MAX_IMPORT_BYTES, MAX_IMPORT_SIZE_LABEL } from "@sambang/domain/imports";
import { useState } from "react";
import { useSearchParams } from "react-router";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { showErrorToast } from "../../Components/toasts.jsx";
import { FileChooser } from "./FileChooser.jsx";
import { IMPORT_RESOURCES } from "./importResources.js";
import { ImportResult } from "./ImportResult.jsx";
import { ImportReview } from "./ImportReview.jsx";

/** With a copy, the import saves the bytes that were previewed, even if the file is saved again. */
const copyFile = async file => {
    if (file.size > MAX_IMPORT_BYTES) {
        throw new Error(
            `${file.name} is larger than ${MAX_IMPORT_SIZE_LABEL}. Split it into smaller files.`,
        );
    }
    return new File([await file.arrayBuffer()], file.name);
};

export const ImportPage = ({ resource }) => {
    const { noun, parent } = IMPORT_RESOURCES[resource];
    const [searchParams] = useSearchParams();
    const defaultOptions = { price_list_id: searchParams.get("price_list_id") ?? "" };
    const [upload, setUpload] = useState(null);
    const [report, setReport] = useState(null);

    const selectFile = async (file, options = defaultOptions) => {
        try {
            setUpload({ id: randomId(), file: await copyFile(file), options });
        } catch (error) {
            showErrorToast(error);
        }
    };

    const resetImport = () => {
        setUpload(null);
        setReport(null);
    };

    const renderStep = () => {
        if (report) {
            return <ImportResult resource={resource} report={report} onReset={resetImport} />;
        }
        if (upload) {
            return (
                <ImportReview
                    key={upload.id}
                    resource={resource}
                    upload={upload}
                    onSelectFile={selectFile}
                    onCancel={resetImport}
                    onImported={setReport}
                />
            );
        }
        return <FileChooser resource={resource} onSelectFile={selectFile} />;
    };

    return (
        <>
            <PageHeader title={`Import ${noun}`} parent={parent} />
            <Stack>{renderStep()}</Stack>
        </>
    );
};
