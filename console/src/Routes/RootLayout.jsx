import { Outlet, ScrollRestoration, useNavigation } from "react-router";
import classes from "./RootLayout.module.css";

export const RootLayout = () => (
    <>
        {useNavigation().state !== "idle" && (
            <div role="progressbar" aria-label="Opening the page" className={classes.progress} />
        )}
        <Outlet />
        <ScrollRestoration />
    </>
);
