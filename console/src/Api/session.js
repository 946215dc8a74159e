import { ErrorCode } from "@sambang/domain/errors";
import { useQuery } from "@tanstack/react-query";
import { api } from "./client.js";
import { queryClient, SESSION_QUERY_KEY } from "./queryClient.js";

const fetchSession = async () => {
    try {
        return await api.get("/session");
    } catch (error) {
        if (error.code !== ErrorCode.SESSION_EXPIRED) {
            throw error;
        }
        return queryClient.getQueryData(SESSION_QUERY_KEY) ?? null;
    }
};

/** `data` is null when signed out, and has `isExpired` when the session ended on an open page. */
export const useSessionQuery = () =>
    useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });

export const registerDistributor = registration => api.post("/register", registration);

export const signIn = credentials => api.post("/session", credentials);

export const signOut = async () => {
    await api.delete("/session");
    queryClient.clear();
};
