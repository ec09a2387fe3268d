export {
  /** `(club)` → its connected apps. `heartbeat()` pings them, and catches each one up. */
  liveChannelOf,
} from './channel.js';
export {
  /** `(api, club)`: adds the live routes. */
  liveRoutes,
} from './routes.js';
export {
  /** The HTTP server's request class, which lets only the live channel upgrade. */
  UpgradeOnlyToLive,
} from './upgrade.js';
