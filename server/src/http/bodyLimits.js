// joi reports every unknown key, and overflows the stack on the 130,000 that fit in 1 MB.
export const MAX_BODY_BYTES = 256 * 1024;

/** For a route whose schema stops at the first error. 10,000 prices are about 800 KB. */
export const MAX_BULK_BODY_BYTES = 1024 * 1024;
