import { useSearchParams } from "react-router";

const NON_FILTER_KEYS = ["page", "sort", "direction"];

/**
 * Keeps `page` and the keys of `pageDefaults` in the query string. Values are strings, and ""
 * means no filter. `setValues(changes)` returns to the first page unless `changes` has `page`.
 */
export const useUrlState = pageDefaults => {
    const [searchParams, setSearchParams] = useSearchParams();
    const defaults = { page: "1", ...pageDefaults };
    const keys = Object.keys(defaults);
    const values = Object.fromEntries(
        keys.map(key => [key, searchParams.get(key) ?? defaults[key]]),
    );

    const setValues = (changes, { replace = false } = {}) => {
        // `searchParams` lags behind the address until the navigation has rendered.
        const nextParams = new URLSearchParams(window.location.search);
        for (const [key, value] of Object.entries({ page: defaults.page, ...changes })) {
            const text = String(value ?? "");
            if (text === defaults[key]) {
                nextParams.delete(key);
            } else {
                nextParams.set(key, text);
            }
        }
        setSearchParams(nextParams, { replace, preventScrollReset: !("page" in changes) });
    };

    return {
        values,
        setValues,
        resetValues: () => setValues(defaults),
        isFiltered: keys.some(
            key => !NON_FILTER_KEYS.includes(key) && values[key] !== defaults[key],
        ),
    };
};
