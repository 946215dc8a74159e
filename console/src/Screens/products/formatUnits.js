import { formatNumber } from "@sambang/domain/formats";
import { hasLargeUnit } from "@sambang/domain/quantities";

/** Returns "12 btl per ctn", or "btl" for a product without a large unit. */
export const formatUnits = product =>
    hasLargeUnit(product)
        ? `${formatNumber(product.units_per_large)} ${product.base_unit} per ${product.large_unit}`
        : product.base_unit;
