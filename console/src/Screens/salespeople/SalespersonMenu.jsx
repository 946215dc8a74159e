import { mdiCancel, mdiCellphoneRemove, mdiDialpad, mdiPencilOutline, mdiRestore } from "@mdi/js";
import { RowMenu } from "../../Components/table/RowMenu.jsx";

export const SalespersonMenu = ({ salesperson, actions }) => {
    const buildItem = (label, icon, runAction) => ({
        label,
        icon,
        onClick: () => runAction(salesperson),
    });
    const items = [
        buildItem("Edit", mdiPencilOutline, actions.editSalesperson),
        buildItem("Set PIN", mdiDialpad, actions.setPin),
        salesperson.device_id && buildItem("Reset device", mdiCellphoneRemove, actions.resetDevice),
        salesperson.status === "disabled"
            ? buildItem("Enable", mdiRestore, actions.enableSalesperson)
            : {
                  ...buildItem("Disable", mdiCancel, actions.disableSalesperson),
                  isDestructive: true,
              },
    ];
    return <RowMenu name={salesperson.name} items={items.filter(Boolean)} />;
};
