import { Anchor } from "@mantine/core";

/** The name of a row, as a link-styled button that opens its drawer. */
export const RowButton = props => (
    <Anchor component="button" type="button" ta="left" maw="100%" {...props} />
);
