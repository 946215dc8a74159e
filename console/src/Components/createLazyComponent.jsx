import { lazy, Suspense, useEffect, useEffectEvent } from "react";
import { showErrorToast } from "./toasts.jsx";

// Browsers cache a failed dynamic import, so only a reload recovers from it.
const IMPORT_FAILURE = {
    message: "Part of this page could not be loaded. Save your work, then reload the page.",
};

/** Replaces a component whose import failed. A thrown error would unmount the page and its edits. */
const ImportFailure = ({ onClose }) => {
    const reportFailure = useEffectEvent(() => {
        showErrorToast(IMPORT_FAILURE);
        onClose?.();
    });
    useEffect(() => reportFailure(), []);
    return null;
};

/**
 * Returns a component that imports the export `exportName` when it first renders, and shows
 * `fallback` until then. Drawers are loaded this way, because their schemas bring in joi, which is a
 * fifth of the first-load size budget.
 */
export const createLazyComponent = (importModule, exportName, fallback) => {
    const Component = lazy(async () => {
        try {
            return { default: (await importModule())[exportName] };
        } catch (error) {
            reportError(error);
            return { default: ImportFailure };
        }
    });
    const LazyComponent = props => (
        <Suspense fallback={fallback}>
            <Component {...props} />
        </Suspense>
    );
    return LazyComponent;
};
