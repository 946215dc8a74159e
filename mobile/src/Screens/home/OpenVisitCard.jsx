import { useNavigation } from "@react-navigation/native";
import { Button } from "../../Components/Button.jsx";
import { Card } from "../../Components/Card.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { formatDateKey, formatShortDate, formatTime } from "../../Formats/dates.js";
import { useOpenVisit } from "../../Hooks/useOpenVisit.js";
import { useToday } from "../../Hooks/useToday.js";

const formatCheckIn = ({ check_in_at }, today) =>
    formatDateKey(check_in_at) === today
        ? formatTime(check_in_at)
        : formatShortDate(check_in_at, today);

export const OpenVisitCard = () => {
    const navigation = useNavigation();
    const visit = useOpenVisit();
    const today = useToday();

    if (!visit) {
        return null;
    }
    return (
        <Card stripeTone="info">
            <Row gap="md">
                <Fill>
                    <Text variant="caption" color="secondary">
                        Visit open since {formatCheckIn(visit, today)}
                    </Text>
                    <Text variant="title" numberOfLines={2}>
                        {visit.customer_name}
                    </Text>
                </Fill>
                <Button label="Resume" onPress={() => navigation.navigate("Visit")} />
            </Row>
        </Card>
    );
};
