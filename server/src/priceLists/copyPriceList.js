import { createFieldError } from "@sambang/domain/errors";
import { formatMoney } from "@sambang/domain/formats";
import { MAX_UNIT_PRICE } from "@sambang/domain/limits";
import { adjustPrice } from "@sambang/domain/totals";
import { listActivePrices, savePriceItems } from "./priceItemQueries.js";
import { assertPriceListExists, getPriceList, insertPriceList } from "./priceListQueries.js";

/** Creates a price list with the prices of `sourceId`, each changed by `change_pct` percent. */
export const copyPriceList = async (change, sourceId, { name, change_pct }) => {
    const { transaction, distributor_id } = change;
    await assertPriceListExists(transaction, distributor_id, sourceId);
    const sourceItems = await listActivePrices(transaction, distributor_id, sourceId);
    const items = sourceItems.map(({ product_id, unit_price }) => ({
        product_id,
        unit_price: adjustPrice(unit_price, change_pct),
    }));
    if (items.some(item => item.unit_price > MAX_UNIT_PRICE)) {
        throw createFieldError(
            "change_pct",
            `This change would raise a price above ${formatMoney(MAX_UNIT_PRICE)}`,
        );
    }
    const { id } = await insertPriceList(change, { name });
    await savePriceItems(change, id, items);
    return getPriceList(transaction, distributor_id, id);
};
