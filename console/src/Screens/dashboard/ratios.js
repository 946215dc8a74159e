import { formatNumber } from "@sambang/domain/formats";

/** Returns a whole percentage, which is 0 when `totalCount` is 0. */
export const calculatePercent = (count, totalCount) =>
    totalCount === 0 ? 0 : Math.round((100 * count) / totalCount);

export const formatRatio = (count, totalCount) =>
    `${formatNumber(count)} of ${formatNumber(totalCount)}`;
