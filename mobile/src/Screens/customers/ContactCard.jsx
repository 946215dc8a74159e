import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { IconButton } from "../../Components/IconButton.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { colors } from "../../Config/theme.js";
import { buildCallUrl } from "../../Formats/phoneNumbers.js";
import { useOpenLink } from "../../Hooks/useOpenLink.js";

export const ContactCard = ({ customer: { address, phone }, children }) => {
    const callUrl = buildCallUrl(phone);
    const callCustomer = useOpenLink(callUrl, "This phone cannot make calls.");

    return (
        <Card>
            <Row gap="md">
                <Fill>
                    <Text color={address ? "text" : "secondary"}>{address || "No address"}</Text>
                    <Text
                        variant="small"
                        weight={phone && "medium"}
                        color={phone ? "link" : "secondary"}
                    >
                        {phone ?? "No phone number"}
                    </Text>
                </Fill>
                {callUrl && (
                    <IconButton
                        icon="phone"
                        label={`Call ${phone}`}
                        color="link"
                        onPress={callCustomer}
                        style={styles.callButton}
                    />
                )}
            </Row>
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    callButton: { backgroundColor: colors.tint },
});
