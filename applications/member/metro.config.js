const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const app = require('./app.config');
const { checkReleaseAddress } = require('./bundling/release-address');

const config = getDefaultConfig(__dirname);

// The web bundle inlines these settings, so a change to them must not be served from the cache.
config.cacheVersion = JSON.stringify(app);

// Only here is it known that the bundle being made is a release for a phone.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  checkReleaseAddress(options, app.extra.apiUrl);
  return getTransformOptions(entries, options, ...rest);
};

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would draw phones smaller than the browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
