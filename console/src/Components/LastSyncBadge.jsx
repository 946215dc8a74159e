import { useInterval } from "@mantine/hooks";
import { SYNC_OVERDUE_HOURS } from "@sambang/domain/dashboard";
import { formatCount } from "@sambang/domain/formats";
import dayjs from "dayjs";
import { useState } from "react";
import { useDates } from "../Hooks/useDates.js";
import { StatusBadge } from "./StatusBadge.jsx";

const CLOCK_INTERVAL_MS = 30_000;

const formatElapsedTime = (datetime, now) => {
    if (now.diff(datetime, "day") > 0) {
        return `${formatCount(now.diff(datetime, "day"), "day")} ago`;
    }
    if (now.diff(datetime, "hour") > 0) {
        return `${now.diff(datetime, "hour")} h ago`;
    }
    const minuteCount = now.diff(datetime, "minute");
    return minuteCount > 0 ? `${minuteCount} min ago` : "Just now";
};

export const LastSyncBadge = ({ lastSyncAt }) => {
    const { formatDateTime } = useDates();
    const [now, setNow] = useState(() => dayjs());
    useInterval(() => setNow(dayjs()), CLOCK_INTERVAL_MS, { autoInvoke: true });

    if (!lastSyncAt) {
        return <StatusBadge>Never</StatusBadge>;
    }
    const isStale = now.diff(lastSyncAt, "hour") >= SYNC_OVERDUE_HOURS;
    return (
        <StatusBadge tone={isStale ? "warning" : "success"} title={formatDateTime(lastSyncAt)}>
            {formatElapsedTime(lastSyncAt, now)}
        </StatusBadge>
    );
};
