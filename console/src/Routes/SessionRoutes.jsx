import { Center, Loader } from "@mantine/core";
import { Navigate, Outlet, useLocation } from "react-router";
import { useSessionQuery } from "../Api/session.js";
import { createLazyComponent } from "../Components/createLazyComponent.jsx";
import { ErrorState } from "../Components/ErrorState.jsx";
import { SessionContext } from "../Hooks/useSession.js";

const SessionExpiredDialog = createLazyComponent(
    () => import("../Screens/auth/SessionExpiredDialog.jsx"),
    "SessionExpiredDialog",
);

export const StartupLoader = () => (
    <Center h="100dvh" role="status" aria-label="Loading">
        <Loader />
    </Center>
);

export const SignedInRoutes = () => {
    const query = useSessionQuery();
    const { pathname, search } = useLocation();
    const session = query.data;

    if (query.isPending) {
        return <StartupLoader />;
    }
    if (query.isLoadingError) {
        return (
            <Center component="main" h="100dvh">
                <ErrorState query={query} />
            </Center>
        );
    }
    if (!session) {
        return <Navigate to="/sign-in" state={{ returnTo: { pathname, search } }} replace />;
    }
    // The page stays mounted under the dialog, so that an expired session loses no typed text.
    return (
        <SessionContext key={session.admin.id} value={session}>
            <Outlet />
            {session.isExpired && <SessionExpiredDialog />}
        </SessionContext>
    );
};

export const SignedOutRoutes = () => {
    const query = useSessionQuery();
    const { state } = useLocation();

    if (!query.isFetched) {
        return <StartupLoader />;
    }
    const isSignedIn = query.data && !query.data.isExpired;
    return isSignedIn ? <Navigate to={state?.returnTo ?? "/"} replace /> : <Outlet />;
};
