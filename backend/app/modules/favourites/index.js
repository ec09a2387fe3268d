export {
  /** `(tx, memberId)`: deletes the member's favourites. */
  deleteFavouritesOf,
} from './repository.js';
export {
  /** `(api, club)`: adds the favourite routes. */
  favouriteRoutes,
} from './routes.js';
