import { useMounted } from "@mantine/hooks";
import { useEffect, useState } from "react";

/**
 * Returns the props of a Drawer or Modal that is open for as long as it is mounted: it plays its
 * enter transition, and returns the focus to its trigger when it unmounts.
 */
export const useOpenOnMount = () => {
    const [triggerElement] = useState(() => document.activeElement);
    useEffect(() => () => triggerElement.focus({ preventScroll: true }), [triggerElement]);
    return { opened: useMounted(), returnFocus: false };
};
