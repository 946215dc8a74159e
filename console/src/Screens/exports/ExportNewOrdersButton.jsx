import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiDownload } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { AUTO_REFRESH, useApiQuery } from "../../Api/queries.js";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { Icon } from "../../Components/Icon.jsx";

const ExportNewOrdersDialog = createLazyComponent(
    () => import("./ExportNewOrdersDialog.jsx"),
    "ExportNewOrdersDialog",
);

const formatLabel = orderCount => {
    if (orderCount === undefined) {
        return "Export new orders";
    }
    return orderCount === 0 ? "No new orders" : `Export ${formatCount(orderCount, "new order")}`;
};

export const ExportNewOrdersButton = () => {
    const query = useApiQuery("/export-batches/next", undefined, AUTO_REFRESH);
    const [isOpen, dialog] = useDisclosure(false, { onOpen: query.refetch });
    const orderCount = query.data?.order_count;
    return (
        <>
            <Button
                leftSection={<Icon path={mdiDownload} />}
                disabled={orderCount === 0}
                onClick={dialog.open}
            >
                {formatLabel(orderCount)}
            </Button>
            {isOpen && <ExportNewOrdersDialog query={query} onClose={dialog.close} />}
        </>
    );
};
