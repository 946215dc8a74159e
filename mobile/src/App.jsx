import { useEffect, useMemo } from "react";
import { StatusBar } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SnackbarProvider } from "./Components/SnackbarProvider.jsx";
import { ServicesContext } from "./Hooks/useServices.js";
import { ErrorBoundary } from "./Routes/ErrorBoundary.jsx";
import { RootRoutes } from "./Routes/RootRoutes.jsx";

/**
 * `services` is the result of createServices, `nativeViews` is `{ DatePicker, Gradient }`, and
 * `initialMetrics` lets the first frame use the safe-area insets.
 */
export const App = ({ services, nativeViews, initialMetrics }) => {
    const context = useMemo(() => ({ services, nativeViews }), [services, nativeViews]);

    useEffect(() => {
        services.startApp();
        return () => services.stopSync();
    }, [services]);

    return (
        <ServicesContext value={context}>
            <SafeAreaProvider initialMetrics={initialMetrics}>
                <StatusBar barStyle="light-content" />
                <SnackbarProvider>
                    <ErrorBoundary>
                        <RootRoutes />
                    </ErrorBoundary>
                </SnackbarProvider>
            </SafeAreaProvider>
        </ServicesContext>
    );
};
