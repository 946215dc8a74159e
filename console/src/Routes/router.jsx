import { createBrowserRouter, redirect } from "react-router";
import { signOut } from "../Api/session.js";
import { showErrorToast } from "../Components/toasts.jsx";
import { NotFoundPage } from "../Screens/errors/NotFoundPage.jsx";
import { RouteErrorPage } from "../Screens/errors/RouteErrorPage.jsx";
import { RootLayout } from "./RootLayout.jsx";
import { SignedInRoutes, SignedOutRoutes, StartupLoader } from "./SessionRoutes.jsx";
import { SidebarLayout } from "./SidebarLayout.jsx";

const PAGE_IMPORTERS = import.meta.glob(["../Screens/*/*Page.jsx", "!../Screens/errors/*"]);

/** Returns a route's `lazy` for `Screens/<modulePath>.jsx`, whose export is named like the file. */
const loadPage = (modulePath, props) => async () => {
    const pageModule = await PAGE_IMPORTERS[`../Screens/${modulePath}.jsx`]();
    const Page = pageModule[modulePath.split("/").at(-1)];
    return { Component: () => <Page {...props} /> };
};

// Signing out is a navigation, so that a page with unsaved changes can ask first.
const submitSignOut = async () => {
    try {
        await signOut();
        return redirect("/sign-in");
    } catch (error) {
        showErrorToast(error);
        return redirect("/");
    }
};

const SIDEBAR_ROUTES = [
    { index: true, lazy: loadPage("dashboard/DashboardPage") },
    { path: "orders", lazy: loadPage("orders/OrderListPage") },
    { path: "orders/exports", lazy: loadPage("exports/ExportBatchListPage") },
    { path: "orders/:id", lazy: loadPage("orders/OrderDetailPage") },
    { path: "visits", lazy: loadPage("visits/VisitListPage") },
    { path: "customers", lazy: loadPage("customers/CustomerListPage") },
    { path: "customers/import", lazy: loadPage("imports/ImportPage", { resource: "customers" }) },
    { path: "products", lazy: loadPage("products/ProductListPage") },
    { path: "products/import", lazy: loadPage("imports/ImportPage", { resource: "products" }) },
    { path: "price-lists", lazy: loadPage("priceLists/PriceListIndexPage") },
    {
        path: "price-lists/import",
        lazy: loadPage("imports/ImportPage", { resource: "price-items" }),
    },
    { path: "price-lists/:id", lazy: loadPage("priceLists/PriceListDetailPage") },
    { path: "salespeople", lazy: loadPage("salespeople/SalespersonListPage") },
    { path: "news", lazy: loadPage("news/NewsListPage") },
    { path: "ads", lazy: loadPage("ads/AdListPage") },
    { path: "settings", lazy: loadPage("settings/SettingsPage") },
    { path: "*", Component: NotFoundPage },
];

const SIGNED_IN_ROUTES = [
    { path: "orders/print", lazy: loadPage("orders/OrderPrintPage") },
    {
        Component: SidebarLayout,
        children: [{ ErrorBoundary: RouteErrorPage, children: SIDEBAR_ROUTES }],
    },
];

const SIGNED_OUT_ROUTES = [
    { path: "register", lazy: loadPage("auth/RegisterPage") },
    { path: "sign-in", lazy: loadPage("auth/SignInPage") },
];

const ROOT_ROUTE = {
    Component: RootLayout,
    ErrorBoundary: RouteErrorPage,
    HydrateFallback: StartupLoader,
    children: [
        { Component: SignedInRoutes, children: SIGNED_IN_ROUTES },
        { Component: SignedOutRoutes, children: SIGNED_OUT_ROUTES },
        { path: "sign-out", action: submitSignOut, loader: () => redirect("/") },
    ],
};

export const router = createBrowserRouter([ROOT_ROUTE], { basename: import.meta.env.BASE_URL });
