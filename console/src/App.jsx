import { MantineProvider } from "@mantine/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "./Api/queryClient.js";
import { ToastContainer } from "./Components/ToastContainer.jsx";
import { resolveCssVariables, theme } from "./Config/theme.js";
import { router } from "./Routes/router.jsx";

export const App = () => (
    <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        forceColorScheme="light"
    >
        <QueryClientProvider client={queryClient}>
            <ToastContainer />
            <RouterProvider router={router} />
        </QueryClientProvider>
    </MantineProvider>
);
