const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { CLEARWELL_API_URL = '', API_PORT } = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function matchDirectory(name) {
  const escapedPath = path.join(__dirname, name, path.sep).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

/** Metro calls this once for each bundle, which makes it the place to refuse a release without an address. */
function getTransformOptions(entryPoints, options, getDependencies) {
  if (!options.dev && !/^https:\/\/[^/\s]+/.test(CLEARWELL_API_URL)) {
    throw new Error('A release bundle needs CLEARWELL_API_URL, the https address of the API.');
  }
  return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a cached file must not outlive their values.
  cacheVersion: JSON.stringify([API_PORT, CLEARWELL_API_URL]),
  // Metro would otherwise crawl and watch the server's virtual environment and the tests' output.
  resolver: { blockList: ['server', 'output'].map(matchDirectory) },
  transformer: { getTransformOptions },
});
