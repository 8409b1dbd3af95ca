const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function matchDirectory(name) {
  const escapedPath = path.join(__dirname, name, path.sep).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a cached file must not outlive their values.
  cacheVersion: JSON.stringify([process.env.CLEARWELL_API_URL, process.env.API_PORT]),
  // Metro would otherwise crawl and watch the server's virtual environment and the tests' output.
  resolver: { blockList: ['server', 'output'].map(matchDirectory) },
});
