import { Button } from "@mantine/core";
import { mdiPrinterOutline } from "@mdi/js";
import { Link } from "react-router";
import { Icon } from "../../Components/Icon.jsx";

/** Opens the print page with the query string `search`. */
export const PrintLink = ({ search, state }) => (
    <Button
        component={Link}
        to={{ pathname: "/orders/print", search }}
        state={state}
        variant="outline"
        leftSection={<Icon path={mdiPrinterOutline} />}
    >
        Print
    </Button>
);
