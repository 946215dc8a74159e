import { formatMoney } from "@sambang/domain/formats";
import { MAX_UNIT_PRICE } from "@sambang/domain/limits";
import { readAmount } from "../../Components/forms/fieldValues.js";

const findPriceError = unit_price => {
    if (Number.isNaN(unit_price)) {
        return "Use whole rupiah";
    }
    return unit_price > MAX_UNIT_PRICE ? `At most ${formatMoney(MAX_UNIT_PRICE)}` : undefined;
};

/** Describes the price cell of `item` when it holds `text`. Blank text removes the price. */
export const buildPriceEdit = (item, text) => {
    const unit_price = readAmount(text);
    return {
        item,
        text,
        unit_price,
        isChanged: unit_price !== item.unit_price,
        error: findPriceError(unit_price),
    };
};
