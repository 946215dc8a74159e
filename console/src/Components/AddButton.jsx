import { Button } from "@mantine/core";
import { mdiPlus } from "@mdi/js";
import { Icon } from "./Icon.jsx";

export const AddButton = props => <Button leftSection={<Icon path={mdiPlus} />} {...props} />;
