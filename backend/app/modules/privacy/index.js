export {
  /** A Fastify plugin, given `{club}`, that adds the public page at `/privacy`, outside the API. */
  privacyPage,
} from './page.js';
export {
  /** `(api, club)`: adds the routes that read and edit the privacy notice. */
  privacyRoutes,
} from './routes.js';
