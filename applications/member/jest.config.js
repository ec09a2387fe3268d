const { compilerOptions } = require('./jsconfig.json');

const aliases = Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/bundling', '<rootDir>/src'],
    testEnvironment: '<rootDir>/src/testing/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...Object.fromEntries(aliases),
      '\\.css$': '<rootDir>/src/testing/no-styles.js',
      // The phone's build of axios needs a native XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
