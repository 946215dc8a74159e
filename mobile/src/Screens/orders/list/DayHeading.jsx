import { formatMoney } from "@sambang/domain/formats";
import { SectionTitle } from "../../../Components/SectionTitle.jsx";
import { Text } from "../../../Components/Text.jsx";
import { formatDay } from "../../../Formats/dates.js";
import { useToday } from "../../../Hooks/useToday.js";

export const DayHeading = ({ day }) => {
    const title = formatDay(day.startsAt, useToday());
    const total = formatMoney(day.total);

    return (
        <SectionTitle title={title}>
            {day.total > 0 && (
                <Text variant="caption" color="secondary" aria-label={`${title} total: ${total}`}>
                    {total}
                </Text>
            )}
        </SectionTitle>
    );
};
