export {
  /** `(club, member, messageId)`: records that the member was told. Ignores any other id. */
  acknowledgeStockMessage,
  /** `(club, member)` → a `stockMessageResponse` for each product that is back and not yet told of. */
  readStockMessages,
} from './messages.js';
export {
  /** `(tx, memberId)`: deletes the member's watches. */
  deleteWatchesOf,
} from './repository.js';
export {
  /** `(api, club)`: adds the stock watch routes. */
  stockWatchRoutes,
} from './routes.js';
export {
  /** The response schema of a message that a product is back. */
  stockMessageResponse,
} from './schemas.js';
export {
  /** `(tx, now)`: deletes the watches whose message was acknowledged over a week ago. */
  deleteFinishedWatches,
  /** `(connection, memberId)` → `[{sku, name, unitName, createdAt, notifiedAt}]`, all that is stored. */
  listWatchesOf,
} from './watches.js';
