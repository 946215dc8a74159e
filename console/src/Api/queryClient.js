import { MutationCache, QueryClient } from "@tanstack/react-query";

export const SESSION_QUERY_KEY = ["/session"];

export const queryClient = new QueryClient({
    mutationCache: new MutationCache({
        // One write changes many reads (a customer changes price list counts and the dashboard), so
        // every mutation refetches the mounted queries before it resolves.
        onSuccess: () => queryClient.invalidateQueries(),
        // A write can commit and lose its response. The error does not wait for this refetch.
        onError: () => {
            queryClient.invalidateQueries();
        },
    }),
    defaultOptions: {
        // The default network mode pauses requests while the browser is offline, with no error.
        queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
        mutations: { networkMode: "always" },
    },
});

export const markSessionExpired = () =>
    queryClient.setQueryData(
        SESSION_QUERY_KEY,
        session => session && { ...session, isExpired: true },
    );
