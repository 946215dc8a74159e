import { createLazyComponent } from "../../Components/createLazyComponent.jsx";

export const CompanyDrawer = createLazyComponent(
    () => import("./CompanyDrawer.jsx"),
    "CompanyDrawer",
);

export const PasswordChangeDrawer = createLazyComponent(
    () => import("./PasswordChangeDrawer.jsx"),
    "PasswordChangeDrawer",
);

export const PasswordResetDrawer = createLazyComponent(
    () => import("./PasswordResetDrawer.jsx"),
    "PasswordResetDrawer",
);

export const StaffCreateDrawer = createLazyComponent(
    () => import("./StaffCreateDrawer.jsx"),
    "StaffCreateDrawer",
);
