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

const startSession = async (path, body) =>
    queryClient.setQueryData(SESSION_QUERY_KEY, await api.post(path, body));

export const registerDistributor = registration => startSession("/register", registration);

export const signIn = credentials => startSession("/session", credentials);

export const signOut = async () => {
    await api.delete("/session");
    queryClient.clear();
};
