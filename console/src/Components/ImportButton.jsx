import { Button } from "@mantine/core";
import { mdiUpload } from "@mdi/js";
import { Link } from "react-router";
import { Icon } from "./Icon.jsx";

export const ImportButton = ({ to, children = "Import" }) => (
    <Button component={Link} to={to} variant="outline" leftSection={<Icon path={mdiUpload} />}>
        {children}
    </Button>
);
