import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Card } from "../../Components/Card.jsx";
import { Divider } from "../../Components/Divider.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { IconTile } from "../../Components/IconTile.jsx";
import { LabelledValue } from "../../Components/LabelledValue.jsx";
import { Row } from "../../Components/Row.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { SectionTitle } from "../../Components/SectionTitle.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useAccount.js";
import { useServices } from "../../Hooks/useServices.js";
import { SignOutButton } from "./SignOutButton.jsx";
import { SyncCard } from "./SyncCard.jsx";

export const SettingsScreen = () => {
    const { sessionStore, appVersion } = useServices();
    const deviceId = useStore(sessionStore, state => state.deviceId);
    const { salesperson, distributor } = useSession();
    const scrollRef = useRef(null);

    return (
        <Screen title="Settings">
            <ScrollContent ref={scrollRef}>
                <Card>
                    <Row gap="md">
                        <IconTile icon="account" size={52} isRound />
                        <Fill>
                            <Text variant="title">{salesperson.name}</Text>
                            <Text variant="caption" color="secondary">
                                {salesperson.code} · {distributor.name}
                            </Text>
                        </Fill>
                    </Row>
                </Card>
                <SectionTitle title="Sync" />
                <SyncCard />
                <SectionTitle title="This phone" />
                <Card style={styles.phoneCard}>
                    <LabelledValue label="App version" value={appVersion} />
                    <Divider />
                    <View>
                        <Text variant="small" color="secondary">
                            Device ID
                        </Text>
                        <Text variant="caption" weight="medium" selectable>
                            {deviceId}
                        </Text>
                    </View>
                </Card>
                <SignOutButton
                    onRefusalLayout={() => scrollRef.current.scrollToEnd()}
                    style={styles.signOutButton}
                />
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    phoneCard: { gap: spacing.sm },
    signOutButton: { marginTop: spacing.sm },
});
