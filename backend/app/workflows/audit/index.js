export {
  /**
   * `(club)` → `{members, entries, vouchers, differences}`, where each difference is a sentence.
   */
  audit,
} from './audit.js';
