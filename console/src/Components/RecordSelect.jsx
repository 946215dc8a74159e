import { useAllRowsQuery } from "../Api/queries.js";
import { OptionSelect } from "./OptionSelect.jsx";

/** A searchable select of all records at `path`. `buildOptions(rows)` returns its options. */
export const RecordSelect = ({ path, buildOptions, extraOptions = [], error, ...selectProps }) => {
    const query = useAllRowsQuery(path);
    // A filter has no label and no room for a message. The list below it reports the failure.
    const loadError = selectProps.label && query.isLoadingError && query.error.message;
    return (
        <OptionSelect
            searchable
            data={[...extraOptions, ...buildOptions(query.data ?? [])]}
            error={error ?? loadError}
            nothingFoundMessage={query.isPending ? "Loading…" : "No matches"}
            onDropdownOpen={() => query.isError && query.refetch()}
            {...selectProps}
        />
    );
};
