const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const blockList = require('./metro.block-list');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(...blockList);

// Expo CLI sets NODE_ENV and loads the .env files before it reads this file.
if (process.env.NODE_ENV === 'production') {
  const { parseApiUrl } = require('tsx/cjs/api').require('./src/lib/env.ts', __filename);
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, false);
  // Babel inlines the URL, so a cached module would keep the URL of an earlier build.
  config.cacheVersion += apiUrl;
}

module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
