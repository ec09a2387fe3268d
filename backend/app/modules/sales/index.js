export {
  /** `(tx, memberId)`: erases what could link the member's purchases to a card or tax ID. */
  eraseBuyerDigests,
  /** `(connection, {memberId})` → the newest sale that earned and stands, or undefined. */
  findLatestEarning,
  /** `(connection, {memberId, since})` → `[{soldAt, earned}]`, net of returns. */
  listCashbackEarnedSince,
} from './purchases/repository.js';
export {
  /** `(api, club)`: adds the purchase routes. */
  purchaseRoutes,
} from './purchases/routes.js';
export {
  /** `(club, till, request)` → the stored sale. A repeated request returns the first. */
  recordPurchase,
} from './till/record-purchase.js';
export {
  /** `(club, till, request)` → the stored return. A repeated request returns the first. */
  recordReturn,
} from './till/record-return.js';
export {
  /** `(api, club)`: adds the till routes. */
  tillRoutes,
} from './till/routes.js';
export {
  /** The request schema of a sale. */
  purchaseRequest,
} from './till/schemas.js';
