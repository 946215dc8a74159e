import { MAX_LIST_PAGE_SIZE } from "@sambang/domain/limits";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { api } from "./client.js";

export const PAGE_SIZE = 50;

/** Query options for data that changes whenever a phone syncs. */
export const AUTO_REFRESH = { refetchInterval: 15_000 };

export const useApiQuery = (path, params, options) =>
    useQuery({ queryKey: [path, params], queryFn: () => api.get(path, params), ...options });

/** Reads one page of a list. The previous page stays on screen while the next one loads. */
export const useListQuery = (path, params, options) =>
    useApiQuery(
        path,
        { ...params, page_size: PAGE_SIZE },
        { placeholderData: keepPreviousData, ...options },
    );

/** Returns the rows of every page of a list. */
export const fetchAllRows = async (path, params) => {
    const allRows = [];
    for (let page = 1; ; page += 1) {
        const { rows } = await api.get(path, { ...params, page, page_size: MAX_LIST_PAGE_SIZE });
        allRows.push(...rows);
        if (rows.length < MAX_LIST_PAGE_SIZE) {
            return allRows;
        }
    }
};

export const useAllRowsQuery = path =>
    useQuery({ queryKey: [path, "all"], queryFn: () => fetchAllRows(path) });
