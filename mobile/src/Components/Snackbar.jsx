import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../Config/theme.js";
import { useSnackbar, useSnackbarState } from "../Hooks/useSnackbar.js";
import { Button } from "./Button.jsx";
import { Icon } from "./Icon.jsx";
import { Row } from "./Row.jsx";
import { Text } from "./Text.jsx";

/** Shows the current message at the bottom of its parent: an open sheet, or else the screen. */
export const Snackbar = ({ isInSheet = false }) => {
    const { hideSnackbar } = useSnackbar();
    const { snackbar, openSheetCount } = useSnackbarState();

    const isCoveredBySheet = !isInSheet && openSheetCount > 0;
    if (!snackbar || isCoveredBySheet) {
        return null;
    }

    const { message, isError, actionLabel, onAction } = snackbar;
    const handleAction = () => {
        hideSnackbar();
        return onAction();
    };

    return (
        <Row style={[styles.snackbar, isError && styles.error]}>
            {isError && <Icon name="alert-circle-outline" color="inverse" />}
            <Text variant="small" color="inverse" style={styles.message}>
                {message}
            </Text>
            {onAction && <Button label={actionLabel} variant="accentText" onPress={handleAction} />}
        </Row>
    );
};

const styles = StyleSheet.create({
    snackbar: {
        position: "absolute",
        right: spacing.lg,
        bottom: spacing.sm,
        left: spacing.lg,
        minHeight: sizes.touchTarget,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceInverse,
    },
    error: { backgroundColor: colors.errorDark },
    message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
