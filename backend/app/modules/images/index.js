export {
  /** `(api, club)`: adds the image routes. */
  imageRoutes,
} from './routes.js';
export {
  /** `(club, buffer)` → `{id, url, width, height}`. */
  storeImage,
} from './store-image.js';
