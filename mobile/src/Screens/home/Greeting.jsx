import { StyleSheet } from "react-native";
import { GradientView } from "../../Components/GradientView.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useAccount.js";
import { useStartOf } from "../../Hooks/useStartOf.js";

const CARD_OVERLAP = 44;

const getGreeting = hour => {
    if (hour < 12) {
        return "Good morning";
    }
    return hour < 18 ? "Good afternoon" : "Good evening";
};

/** Extends past the margins of ScrollContent, and behind the top of the card that follows it. */
export const Greeting = () => {
    const { salesperson } = useSession();
    const hour = new Date(useStartOf("hour")).getHours();

    return (
        <GradientView style={styles.gradient}>
            <Text role="heading" variant="headline" color="inverse" numberOfLines={2}>
                {getGreeting(hour)},{" "}
                <Text variant="headline" color="accent">
                    {salesperson.name}
                </Text>
            </Text>
        </GradientView>
    );
};

const styles = StyleSheet.create({
    gradient: {
        marginTop: -spacing.md,
        marginHorizontal: -spacing.lg,
        marginBottom: -CARD_OVERLAP - spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: CARD_OVERLAP + spacing.md,
    },
});
