import { formatNumber } from "@sambang/domain/formats";
import { MAX_QTY_BASE } from "@sambang/domain/limits";
import { calculateQtyBase, hasLargeUnit, splitQtyBase } from "@sambang/domain/quantities";
import { discountPctField } from "@sambang/domain/schemas/fields";
import { parseDecimal } from "@sambang/domain/typedNumbers";
import { validateInput } from "@sambang/domain/validation";

// In this module, `unitTexts` is `{ largeUnitText, baseUnitText }`: the two fields as typed.

const COUNT_PATTERN = /^\d*$/;

/** Returns the units that `product` is ordered in, largest first. `field` is a key of `unitTexts`. */
export const listOrderUnits = product => {
    const baseUnit = { field: "baseUnitText", name: product.base_unit, qty_base: 1 };
    const largeUnit = {
        field: "largeUnitText",
        name: product.large_unit,
        qty_base: product.units_per_large,
    };
    return hasLargeUnit(product) ? [largeUnit, baseUnit] : [baseUnit];
};

export const buildUnitTexts = (product, qty_base) => {
    const { largeUnitCount, baseUnitCount } = splitQtyBase({ ...product, qty_base });
    return { largeUnitText: String(largeUnitCount), baseUnitText: String(baseUnitCount) };
};

/** Returns `{ qty_base }`, which is 0 for empty fields, or `{ error }`. */
export const parseQuantity = ({ base_unit, units_per_large }, { largeUnitText, baseUnitText }) => {
    if (!COUNT_PATTERN.test(largeUnitText) || !COUNT_PATTERN.test(baseUnitText)) {
        return { error: "Quantity must be a whole number" };
    }
    const qty_base = calculateQtyBase({
        largeUnitCount: Number(largeUnitText),
        baseUnitCount: Number(baseUnitText),
        units_per_large,
    });
    if (qty_base > MAX_QTY_BASE) {
        return { error: `Quantity can be at most ${formatNumber(MAX_QTY_BASE)} ${base_unit}` };
    }
    return { qty_base };
};

/** Returns `{ discount_pct }` or `{ error }`. An empty `text` means no discount. */
export const parseDiscount = text => {
    const discount_pct = text === "" ? 0 : parseDecimal(text);
    if (Number.isNaN(discount_pct)) {
        return { error: "Discount must be a number from 0 to 100" };
    }
    const { value, fields } = validateInput(discountPctField, discount_pct);
    return fields ? { error: Object.values(fields)[0] } : { discount_pct: value };
};

export const buildLineTexts = line => ({
    unitTexts: buildUnitTexts(line, line.qty_base),
    discountText: String(line.discount_pct),
});

/** Returns `{ lineValues }` for `draftStore.setLine`, or `{ errors }` with a message for each field. */
export const parseLineTexts = (line, { unitTexts, discountText }) => {
    const { qty_base, error: quantityError } = parseQuantity(line, unitTexts);
    const { discount_pct, error: discountError } = parseDiscount(discountText);
    const errors = {
        unitTexts: qty_base === 0 ? "Enter a quantity, or remove this product" : quantityError,
        discountText: discountError,
    };
    return errors.unitTexts || errors.discountText
        ? { errors }
        : { lineValues: { qty_base, discount_pct } };
};
