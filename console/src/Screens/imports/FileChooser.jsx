import "@mantine/dropzone/styles.layer.css";
import { Button } from "@mantine/core";
import { Dropzone } from "@mantine/dropzone";
import { mdiFileUploadOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { MAX_IMPORT_ROWS, MAX_IMPORT_SIZE_LABEL } from "@sambang/domain/imports";
import { useRef } from "react";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { showErrorToast } from "../../Components/toasts.jsx";
import { ColumnGuide } from "./ColumnGuide.jsx";
import classes from "./ImportPage.module.css";

const LIMITS_TEXT = `Up to ${MAX_IMPORT_SIZE_LABEL} and ${formatCount(MAX_IMPORT_ROWS, "row")}.`;

export const FileChooser = ({ resource, errorMessage, onSelectFile }) => {
    const openDialogRef = useRef(null);
    return (
        <>
            {errorMessage && <Notice tone="error">{errorMessage}</Notice>}
            <Card px="md">
                <Dropzone
                    openRef={openDialogRef}
                    multiple={false}
                    activateOnClick={false}
                    activateOnKeyboard={false}
                    enablePointerEvents
                    inputProps={{ "aria-label": "File to import" }}
                    className={classes.dropzone}
                    onDrop={([file]) => onSelectFile(file)}
                    onReject={() => showErrorToast(new Error("Drop one file at a time."))}
                >
                    <EmptyState
                        py="sm"
                        icon={mdiFileUploadOutline}
                        title="Drop an Excel or CSV file here"
                        description={`${LIMITS_TEXT} You check every change before anything is saved.`}
                    >
                        <Button onClick={() => openDialogRef.current()}>Choose a file</Button>
                    </EmptyState>
                </Dropzone>
            </Card>
            <ColumnGuide resource={resource} />
        </>
    );
};
