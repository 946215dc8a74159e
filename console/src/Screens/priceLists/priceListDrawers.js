import { createLazyComponent } from "../../Components/createLazyComponent.jsx";

export const PriceListDrawer = createLazyComponent(
    () => import("./PriceListDrawer.jsx"),
    "PriceListDrawer",
);

export const PriceListCopyDrawer = createLazyComponent(
    () => import("./PriceListCopyDrawer.jsx"),
    "PriceListCopyDrawer",
);
