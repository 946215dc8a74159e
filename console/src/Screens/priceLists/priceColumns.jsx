import { Text } from "@mantine/core";
import { formatCount, formatMoney, formatNumber } from "@sambang/domain/formats";
import { hasLargeUnit } from "@sambang/domain/quantities";
import { MutedText } from "../../Components/MutedText.jsx";
import { showErrorToast } from "../../Components/toasts.jsx";
import { PriceInput } from "./PriceInput.jsx";

const renderLargeUnitPrice = ({ item, unit_price, error }) => {
    if (!hasLargeUnit(item) || unit_price === null || error) {
        return null;
    }
    return (
        <>
            {formatMoney(unit_price * item.units_per_large)}{" "}
            <MutedText display="inline-block" miw={84} ta="left">
                / {item.large_unit} of {formatNumber(item.units_per_large)}
            </MutedText>
        </>
    );
};

/** Fills `texts` into `targetItems` in order, or refuses all of them when they do not fit. */
const pasteColumn = (editor, targetItems, texts) => {
    if (texts.length > targetItems.length) {
        showErrorToast({
            message: `You pasted ${formatCount(texts.length, "line")}, and this page has ${formatCount(targetItems.length, "row")} from here down. Use Import for a longer list.`,
        });
        return;
    }
    texts.forEach((text, index) => editor.setText(targetItems[index], text));
};

/** `items` are the rows on screen. */
export const buildPriceColumns = (editor, items) => [
    { key: "sku", header: "SKU", isSortable: true, isNoWrap: true },
    {
        key: "name",
        header: "Product",
        isSortable: true,
        isPrimary: true,
        render: item => (
            <Text inherit fw={500}>
                {item.name}
            </Text>
        ),
    },
    { key: "category", header: "Category", isSortable: true, isHiddenOnPhone: true },
    { key: "base_unit", header: "Base unit" },
    {
        key: "unit_price",
        header: "Price before tax",
        align: "right",
        width: 170,
        isSortable: true,
        render: item => (
            <PriceInput
                item={item}
                editor={editor}
                onPasteColumn={texts =>
                    pasteColumn(editor, items.slice(items.indexOf(item)), texts)
                }
            />
        ),
    },
    {
        key: "large_unit_price",
        header: "Large-unit price",
        align: "right",
        width: 220,
        render: item => renderLargeUnitPrice(editor.getEdit(item)),
    },
];
