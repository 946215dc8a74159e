// MAX_UNIT_PRICE × MAX_QTY_BASE × MAX_ORDER_LINES, plus 100% tax, is a safe JavaScript integer.
export const MAX_UNIT_PRICE = 100_000_000;
export const MAX_QTY_BASE = 99_999;
export const MAX_ORDER_LINES = 200;
export const MAX_CREDIT_LIMIT = 1_000_000_000_000;
export const DISCOUNT_PCT_DECIMALS = 2;
export const TAX_RATE_DECIMALS = 4;

export const MAX_CODE_LENGTH = 40;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PHONE_LENGTH = 40;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NEWS_TITLE_LENGTH = 120;
export const MAX_NEWS_BODY_LENGTH = 5000;

export const DISTRIBUTOR_CODE_LENGTH = 6;
export const PIN_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const MAX_SYNC_PAGE_SIZE = 2000;
export const MAX_LIST_PAGE_SIZE = 200;
export const MAX_HISTORY_CUSTOMER_IDS = 50;
export const HISTORY_ORDER_COUNT = 5;
