import { Skeleton } from "@mantine/core";
import classes from "./Dashboard.module.css";

const FIGURE_COUNT = 4;

export const DashboardSkeleton = ({ hasHeader = false }) => (
    <div role="status" aria-label="Loading" className={classes.sections}>
        {hasHeader && <Skeleton height={50} width={240} radius="lg" />}
        <div className={classes.figures}>
            {Array.from({ length: FIGURE_COUNT }, (_, index) => (
                <Skeleton key={index} height={102} radius="lg" />
            ))}
        </div>
        <div className={classes.charts}>
            <Skeleton height={240} radius="lg" />
            <Skeleton height={240} radius="lg" />
        </div>
        <Skeleton height={280} radius="lg" />
    </div>
);
