import { mdiContentCopy } from "@mdi/js";
import { useState } from "react";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";
import { PriceListCopyDrawer, PriceListDrawer } from "./priceListDrawers.js";
import { PriceListInUseDialog } from "./PriceListInUseDialog.jsx";

const DIALOGS = { rename: PriceListDrawer, copy: PriceListCopyDrawer, inUse: PriceListInUseDialog };

export const PriceListMenu = ({ priceList }) => {
    const [dialogName, setDialogName] = useState(null);
    const OpenDialog = DIALOGS[dialogName];
    return (
        <>
            <RecordMenu
                path="/price-lists"
                record={priceList}
                editLabel="Rename"
                onEdit={() => setDialogName("rename")}
                extraItems={[
                    { label: "Copy", icon: mdiContentCopy, onClick: () => setDialogName("copy") },
                ]}
                onDeactivate={
                    priceList.customer_count > 0 ? () => setDialogName("inUse") : undefined
                }
                deactivationText="It can no longer be given to customers. Its prices and past orders stay, and you can reactivate it at any time."
            />
            {OpenDialog && <OpenDialog priceList={priceList} onClose={() => setDialogName(null)} />}
        </>
    );
};
