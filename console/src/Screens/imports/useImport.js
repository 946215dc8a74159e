import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { postImport } from "../../Api/imports.js";

const omitColumnOptions = options =>
    Object.fromEntries(Object.entries(options).filter(([name]) => !name.startsWith("column_")));

/** Previews `upload` again whenever its options change, and saves it with the same options. */
export const useImport = (resource, upload, onImported) => {
    const [options, setOptions] = useState(upload.options);
    const [uploadedFraction, setUploadedFraction] = useState(0);

    const postFile = (extraOptions, signal) =>
        postImport({
            resource,
            file: upload.file,
            options: { ...options, ...extraOptions },
            signal,
            onProgress: setUploadedFraction,
        });

    const previewQuery = useQuery({
        queryKey: ["/imports", upload.id, options],
        queryFn: ({ signal }) => postFile({ preview: true }, signal),
        placeholderData: keepPreviousData,
        // Otherwise the file would be uploaded again on window focus and after every mutation.
        staleTime: "static",
        gcTime: 0,
    });

    const saveRows = async () => {
        const report = await postFile({ skip_invalid: previewQuery.data.invalid_count > 0 });
        if (!report.is_committed) {
            await previewQuery.refetch();
            throw new Error(
                "Nothing was saved, because your data changed after the file was checked. Look at the new errors, then import again.",
            );
        }
        return report;
    };
    const saveMutation = useMutation({
        mutationFn: saveRows,
        onSuccess: report => onImported(report),
    });

    return {
        options,
        previewQuery,
        saveMutation,
        uploadedFraction,
        changeOptions: changes => setOptions({ ...options, ...changes }),
        // Column indexes belong to one sheet and header row.
        changeLayout: changes => setOptions({ ...omitColumnOptions(options), ...changes }),
    };
};
