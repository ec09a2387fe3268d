const TESTS = '\\.test\\.jsx?$|/testing/';
const BACKEND = '^backend/app';
const APP = '^applications/member/src';
const REPOSITORY = 'repository\\.js$';

const forbid = (name, from, to, options) => ({ name, severity: 'error', from, to, ...options });

// A feature imports only those in the rows above its own. The check for circles of folders would
// miss one that runs through subfolders.
const FEATURE_TIERS = [
  ['club', 'partners', 'reminders', 'units'],
  ['products', 'update', 'wallet'],
  ['auth', 'campaigns', 'favourites', 'push', 'scanner', 'search', 'vouchers'],
  ['card', 'history'],
  ['home', 'profile', 'sync'],
];

const features = (names) => `${APP}/features/(${names.join('|')})/`;

const featureRules = FEATURE_TIERS.map((tier, index) =>
  forbid(
    'features-import-only-earlier-tiers',
    { path: features(tier) },
    { path: features(FEATURE_TIERS.slice(index).flat()), pathNot: `${APP}/features/$1/` },
  ),
);

module.exports = {
  forbidden: [
    forbid('no-circle-of-files', {}, { circular: true }),
    forbid(
      'no-circle-of-folders',
      { path: `${BACKEND}/(modules|workflows)/[^/]+$` },
      { circular: true },
      { scope: 'folder' },
    ),
    forbid(
      'unresolved-own-import',
      {},
      { couldNotResolve: true, path: '^[.#]|^@(components|features|shared)/' },
    ),

    forbid(
      'platform-imports-nothing-above',
      { path: `${BACKEND}/platform/` },
      { path: `${BACKEND}/(modules|workflows|entry)/` },
    ),
    forbid(
      'modules-import-nothing-above',
      { path: `${BACKEND}/modules/` },
      { path: `${BACKEND}/(workflows|entry)/` },
    ),
    forbid(
      'workflows-import-nothing-above',
      { path: `${BACKEND}/workflows/` },
      { path: `${BACKEND}/entry/` },
    ),
    forbid(
      'only-through-index',
      { path: `${BACKEND}/(entry|(?:modules|workflows)/[^/]+)/` },
      {
        path: `${BACKEND}/(modules|workflows)/`,
        pathNot: [`${BACKEND}/$1/`, `${BACKEND}/[^/]+/[^/]+/index\\.js$`],
      },
    ),
    forbid('routes-call-services', { path: `${BACKEND}/.*routes\\.js$` }, { path: REPOSITORY }),
    forbid(
      'presenters-are-pure',
      { path: `${BACKEND}/.*present\\.js$` },
      { path: [REPOSITORY, `${BACKEND}/platform/database/`] },
    ),

    forbid(
      'shared-package-stands-alone',
      { path: '^packages/' },
      { path: '^(backend|applications)/' },
    ),
    forbid(
      'app-shared-imports-nothing-above',
      { path: `${APP}/shared/` },
      { path: `${APP}/(features|components)/` },
    ),
    forbid(
      'features-import-nothing-above',
      { path: `${APP}/features/` },
      { path: `${APP}/components/` },
    ),
    ...featureRules,
    forbid(
      'feature-has-no-tier',
      {},
      { path: `${APP}/features/`, pathNot: features(FEATURE_TIERS.flat()) },
    ),
  ],
  options: {
    exclude: { path: `${TESTS}|node_modules` },
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
      extensions: ['.js', '.jsx'],
    },
  },
};
