import { useMounted } from "@mantine/hooks";
import { useEffect } from "react";

/**
 * Returns the props of a Drawer or Modal that is open for as long as it is mounted: it plays its
 * enter transition, and returns the focus to its trigger when it unmounts.
 */
export const useOpenOnMount = () => {
    useEffect(() => {
        const triggerElement = document.activeElement;
        return () => triggerElement.focus({ preventScroll: true });
    }, []);
    return { opened: useMounted(), returnFocus: false };
};
