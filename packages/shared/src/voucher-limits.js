/** The most vouchers that a member may have active at one time. */
export const MAX_ACTIVE_VOUCHERS = 5;

/** The smallest amount of cashback that can become a voucher. */
export const MIN_CASHBACK_VOUCHER_CENTS = 100;
