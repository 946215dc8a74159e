import { lazy, Suspense } from "react";

/**
 * Returns a component that imports the export `exportName` when it first renders. Drawers are loaded
 * this way, because their schemas bring in joi, which is a fifth of the first-load size budget.
 */
export const createLazyComponent = (importModule, exportName) => {
    const Component = lazy(async () => ({ default: (await importModule())[exportName] }));
    const LazyComponent = props => (
        <Suspense>
            <Component {...props} />
        </Suspense>
    );
    return LazyComponent;
};
