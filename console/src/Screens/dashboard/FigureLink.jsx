import { Link } from "react-router";
import classes from "./Dashboard.module.css";

/** A figure that leads to its list, and keeps the text color until it is hovered. */
export const FigureLink = props => <Link className={classes.figureLink} {...props} />;
