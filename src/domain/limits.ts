export const MAX_PRICE_MINOR = 99_999_999;
/** Covers the largest cart: `MAX_CART_LINES` × `MAX_QUANTITY` × `MAX_PRICE_MINOR`. */
export const MAX_CASH_MINOR = 9_999_999_999_999;
export const MAX_QUANTITY = 999;
export const MAX_CART_LINES = 100;
export const MAX_SELLERS = 1000;
export const MAX_QUICK_ITEMS = 200;
export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_SELLER_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 24;
export const MAX_DESCRIPTION_LENGTH = 60;
