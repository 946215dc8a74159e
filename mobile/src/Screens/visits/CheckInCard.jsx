import dayjs from "dayjs";
import { Badge } from "../../Components/Badge.jsx";
import { Card } from "../../Components/Card.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { formatDateKey, formatDay, formatTime } from "../../Formats/dates.js";
import { useStartOf } from "../../Hooks/useStartOf.js";
import { isOvernightVisit } from "../../Stores/visitStore.js";

const MINUTES_PER_HOUR = 60;

const formatDuration = minuteCount => {
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = `${minuteCount % MINUTES_PER_HOUR} min`;
    return hourCount > 0 ? `${hourCount} h ${minutes}` : minutes;
};

export const CheckInCard = ({ visit }) => {
    const now = useStartOf("minute");
    // The phone's clock can be set back during a visit.
    const minuteCount = Math.max(
        0,
        dayjs(now).diff(dayjs(visit.check_in_at).startOf("minute"), "minute"),
    );

    return (
        <Card accessible>
            <Row canWrap>
                <Text variant="small" color="secondary">
                    Checked in at{" "}
                    <Text variant="small" weight="semiBold">
                        {formatTime(visit.check_in_at)}
                    </Text>
                </Text>
                {isOvernightVisit(visit, now) ? (
                    <Badge
                        tone="warning"
                        icon="weather-night"
                        label={formatDay(visit.check_in_at, formatDateKey(now))}
                    />
                ) : (
                    <Badge icon="timer-outline" label={formatDuration(minuteCount)} />
                )}
            </Row>
        </Card>
    );
};
