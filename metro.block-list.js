const path = require('node:path');

// These hold no app code, and crawling the server's virtual environment slows every start.
const IGNORED_DIRECTORIES = ['server', '.local'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = IGNORED_DIRECTORIES.map(createDirectoryPattern);
