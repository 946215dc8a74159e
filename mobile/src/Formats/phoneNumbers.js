const PHONE_NUMBER_PATTERN = /\+?\d[\d ().-]{3,}/;

/** Returns a tel: URL for the first number in the free text `phone`, or null when it has none. */
export const buildCallUrl = phone => {
    const match = phone?.match(PHONE_NUMBER_PATTERN);
    return match ? `tel:${match[0].replace(/[^+\d]/g, "")}` : null;
};
