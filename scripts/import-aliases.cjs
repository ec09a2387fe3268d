const path = require('node:path');
const { compilerOptions } = require('../applications/member/jsconfig.json');

// The member app's aliases, in the form that dependency-cruiser reads without TypeScript.
const aliases = Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
  path.dirname(alias),
  path.join(__dirname, '../applications/member', path.dirname(folder)),
]);

module.exports = { resolve: { alias: Object.fromEntries(aliases) } };
