import classes from "./FilterBar.module.css";

/** Lays out a SearchInput, selects and FilterChips above a table. */
export const FilterBar = ({ children }) => (
    <div role="search" className={classes.root}>
        {children}
    </div>
);
