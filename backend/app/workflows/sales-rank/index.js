export {
  /** `(club, signal?)`: counts the last 30 days' sales, by which search orders equal matches. */
  updateSalesRank,
} from './update-sales-rank.js';
