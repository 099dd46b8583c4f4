const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// These hold no app code, and crawling the server's virtual environment slows every start.
const IGNORED_DIRECTORIES = ['server', '.local'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(...IGNORED_DIRECTORIES.map(createDirectoryPattern));

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/global.css',
});
