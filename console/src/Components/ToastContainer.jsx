import { useMatches } from "@mantine/core";
import { Notifications } from "@mantine/notifications";

export const ToastContainer = () => {
    // On a narrow screen, a toast at the bottom would cover the buttons of a drawer or an action bar.
    const position = useMatches({ base: "top-center", md: "bottom-center" });
    return <Notifications position={position} limit={3} className="screen-only" />;
};
