const TESTS = '\\.test\\.jsx?$|/testing/';
const BACKEND = '^backend/app';
const APP = '^applications/member/src';
const REPOSITORY = 'repository\\.js$';

const forbid = (name, from, to, options) => ({ name, severity: 'error', from, to, ...options });

module.exports = {
  forbidden: [
    forbid('no-circle-of-files', {}, { circular: true }),
    forbid(
      'no-circle-of-folders',
      { path: `(${BACKEND}/(modules|workflows)|${APP}/features)/[^/]+$` },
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
