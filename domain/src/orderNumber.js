import dayjs from "dayjs";

export const ORDER_NUMBER_PATTERN = /^SP-\d{8}-\d{3,9}$/;

/** Returns the `SP-yyyymmdd-` part of a number, from the local calendar day of `date`. */
export const getOrderNumberPrefix = date => `SP-${dayjs(date).format("YYYYMMDD")}-`;

/** Returns the number after the highest of `usedNumbers` that has the local day of `date`. */
export const getNextOrderNumber = (date, usedNumbers) => {
    const prefix = getOrderNumberPrefix(date);
    const usedCounters = usedNumbers
        .filter(number => number.startsWith(prefix))
        .map(number => Number(number.slice(prefix.length)));
    const nextCounter = Math.max(0, ...usedCounters) + 1;
    return prefix + String(nextCounter).padStart(3, "0");
};
