import { formatCount } from "@sambang/domain/formats";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { BottomSheet } from "../../../Components/BottomSheet.jsx";
import { Button } from "../../../Components/Button.jsx";
import { Notice } from "../../../Components/Notice.jsx";
import { Text } from "../../../Components/Text.jsx";
import { spacing } from "../../../Config/theme.js";
import { formatPriceChange } from "../../../Formats/orders.js";
import { MissingCustomerNotice } from "../MissingCustomerNotice.jsx";
import { useDraft, useDraftIdentity } from "./useDraft.js";
import { useRemoveLines } from "./useRemoveLines.js";

const MAX_INLINE_ITEM_COUNT = 3;

/** Names the first `items`. When there are more, a tap lists all of them in a sheet. */
const ListNotice = ({ tone, title, items }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if (items.length === 0) {
        return null;
    }
    if (items.length <= MAX_INLINE_ITEM_COUNT) {
        return (
            <Notice tone={tone} title={title} message={items.join("\n")} style={styles.notice} />
        );
    }
    return (
        <>
            <Notice
                tone={tone}
                title={title}
                message={`${items[0]} and ${items.length - 1} more`}
                onPress={() => setIsSheetOpen(true)}
                style={styles.notice}
            />
            <BottomSheet
                isVisible={isSheetOpen}
                title={title}
                onClose={() => setIsSheetOpen(false)}
            >
                {items.map((item, index) => (
                    <Text key={index}>{item}</Text>
                ))}
            </BottomSheet>
        </>
    );
};

/** Says what has changed in the master data since the order, or the one it copies, was entered. */
export const DraftNotices = ({ catalogue }) => {
    const order = useDraftIdentity();
    const priceChanges = useDraft(state => state.priceChanges);
    const omittedLines = useDraft(state => state.omittedLines);
    const removeLines = useRemoveLines();
    const unsoldLines = useDraft(state =>
        state.order.lines.filter(line => !catalogue.products.has(line.product_id)),
    );

    return (
        <>
            <MissingCustomerNotice order={order} style={styles.notice} />
            <ListNotice
                tone="error"
                title="Remove what is no longer sold, or the office will reject this order."
                items={unsoldLines.map(line => line.product_name)}
            />
            {unsoldLines.length > 0 && (
                <Button
                    label={`Remove ${formatCount(unsoldLines.length, "product")}`}
                    variant="dangerOutline"
                    onPress={() => removeLines(unsoldLines)}
                    style={styles.notice}
                />
            )}
            <ListNotice
                tone="warning"
                title={`${formatCount(omittedLines.length, "product")} left out: no longer available`}
                items={omittedLines.map(line => line.product_name)}
            />
            <ListNotice
                tone="info"
                title={`${formatCount(priceChanges.length, "price")} changed`}
                items={priceChanges.map(formatPriceChange)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    notice: { marginBottom: spacing.sm },
});
