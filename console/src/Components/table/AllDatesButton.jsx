import { Button } from "@mantine/core";

/** Clears `dateRange`, which comes from useDateRange. It is hidden when no date is set. */
export const AllDatesButton = ({ dateRange: { from, to, onChange }, ...buttonProps }) =>
    Boolean(from || to) && (
        <Button onClick={() => onChange({ from: "", to: "" })} {...buttonProps} />
    );
