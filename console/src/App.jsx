import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "./Api/queryClient.js";
import { resolveCssVariables, theme } from "./Config/theme.js";
import { router } from "./Routes/router.jsx";

export const App = () => (
    <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        forceColorScheme="light"
    >
        <QueryClientProvider client={queryClient}>
            <Notifications position="bottom-center" limit={3} className="screen-only" />
            <RouterProvider router={router} />
        </QueryClientProvider>
    </MantineProvider>
);
