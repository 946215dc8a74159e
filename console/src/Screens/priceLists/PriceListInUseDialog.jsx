import { Button } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { Dialog } from "../../Components/Dialog.jsx";
import { buildActiveCustomerListPath } from "../../Routes/listPaths.js";

export const PriceListInUseDialog = ({ priceList, onClose }) => (
    <Dialog
        title={`${priceList.name} is in use`}
        onClose={onClose}
        actions={
            <>
                <Button variant="subtle" onClick={onClose} data-autofocus>
                    Cancel
                </Button>
                <Button
                    component={Link}
                    to={buildActiveCustomerListPath({ price_list_id: priceList.id })}
                >
                    Show customers
                </Button>
            </>
        }
    >
        This price list is used by {formatCount(priceList.customer_count, "active customer")}. Move
        them to another one, then deactivate it.
    </Dialog>
);
