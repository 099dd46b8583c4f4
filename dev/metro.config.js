// `expo export` takes its entry from package.json, so the preview is exported as its own project.
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const blockList = require('../metro.block-list');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(...blockList);

module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
