import { Button, Group, Paper, Text } from "@mantine/core";
import { mdiDownload } from "@mdi/js";
import { formatCount, formatMoney } from "@sambang/domain/formats";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { createExportBatch, downloadExportBatch } from "../../Api/exportBatches.js";
import { Dialog } from "../../Components/Dialog.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { SkeletonRows } from "../../Components/SkeletonRows.jsx";
import { showToast } from "../../Components/toasts.jsx";
import { FileFormatPicker, useStoredFileFormat } from "./FileFormatPicker.jsx";
import { FlaggedOrderReview } from "./FlaggedOrderReview.jsx";
import { MissedDownloadNotice } from "./MissedDownloadNotice.jsx";

const BatchTotals = ({ batch }) => (
    <Paper bg="blue.0" radius="lg" px="md" py="sm">
        <Group justify="space-between" gap="xs" fz="lg" fw={600}>
            <span>{formatCount(batch.order_count, "order")}</span>
            <span>{formatMoney(batch.grand_total)}</span>
        </Group>
        <Text size="xs" c="gray.7">
            Every synced order that is in no earlier export, whatever its date.
        </Text>
    </Paper>
);

/** `query` reads `/export-batches/next`. */
export const ExportNewOrdersDialog = ({ query, onClose }) => {
    const [fileFormat, setFormatLabel] = useStoredFileFormat();
    // Once the batch exists, a retry only downloads it.
    const [createdBatch, setCreatedBatch] = useState(null);

    const exportOrders = async () => {
        const batch = createdBatch ?? (await createExportBatch(query.data.flag_count));
        setCreatedBatch(batch);
        await downloadExportBatch(batch, fileFormat.params);
        return batch;
    };
    const mutation = useMutation({
        mutationFn: exportOrders,
        onSuccess: batch => {
            showToast(`${formatCount(batch.order_count, "order")} exported`);
            onClose();
        },
    });

    const actions = (
        <>
            <Button variant="subtle" disabled={mutation.isPending} onClick={onClose}>
                {mutation.isError ? "Close" : "Cancel"}
            </Button>
            <Button
                leftSection={<Icon path={mdiDownload} />}
                loading={mutation.isPending}
                disabled={!createdBatch && !query.data?.order_count}
                onClick={() => mutation.mutate()}
            >
                {createdBatch && mutation.isError ? "Download again" : "Export"}
            </Button>
        </>
    );

    return (
        <Dialog
            title="Export new orders"
            size={600}
            actions={actions}
            onClose={() => !mutation.isPending && onClose()}
        >
            <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
                {nextBatch => (
                    <>
                        <BatchTotals batch={createdBatch ?? nextBatch} />
                        {!createdBatch && (
                            <FlaggedOrderReview nextBatch={nextBatch} onNavigate={onClose} />
                        )}
                        <FileFormatPicker value={fileFormat.label} onChange={setFormatLabel} />
                    </>
                )}
            </QueryContent>
            {mutation.isError && createdBatch && (
                <Notice tone="error" title="The export did not finish">
                    {mutation.error.message} The export is kept under Past exports.
                </Notice>
            )}
            {mutation.isError && !createdBatch && (
                <>
                    <Notice tone="error">{mutation.error.message}</Notice>
                    <MissedDownloadNotice onNavigate={onClose} />
                </>
            )}
        </Dialog>
    );
};
