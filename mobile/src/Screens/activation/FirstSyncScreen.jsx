import { View } from "react-native";
import { BrandScreen } from "../../Components/BrandScreen.jsx";
import { Button } from "../../Components/Button.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { SYNC_FAILURE_TEXTS } from "../../Formats/failures.js";
import { useAccount, useSyncStatus } from "../../Hooks/useAccount.js";
import { BrandCard } from "./BrandCard.jsx";
import { BrandMark } from "./BrandMark.jsx";
import { EntityProgress } from "./EntityProgress.jsx";

export const FirstSyncScreen = () => {
    const { sync, signOut } = useAccount();
    const { progress, failure } = useSyncStatus();

    const failureActions = (
        <Row>
            <Button label="Sign out" variant="inverseText" onPress={signOut} />
            <Fill>
                <Button label="Retry" icon="refresh" variant="inverse" onPress={sync.syncNow} />
            </Fill>
        </Row>
    );

    return (
        <BrandScreen footer={failure && failureActions}>
            {!failure && <BrandMark />}
            <BrandCard>
                <View>
                    <Text role="heading" variant="heading">
                        Getting your phone ready
                    </Text>
                    <Text variant="small" color="secondary">
                        Stay connected until this finishes.
                    </Text>
                </View>
                {failure && <Notice tone="error" {...SYNC_FAILURE_TEXTS[failure]} />}
                <EntityProgress label="Customers" progress={progress.customers} />
                <EntityProgress label="Products" progress={progress.products} />
                <EntityProgress label="Prices" progress={progress.price_items} />
                <EntityProgress label="News" progress={progress.news} />
            </BrandCard>
        </BrandScreen>
    );
};
