// `expo export` takes its entry from package.json, so the preview is exported as its own project.
const rootConfig = require('../metro.config');

module.exports = { ...rootConfig, projectRoot: __dirname, watchFolders: [rootConfig.projectRoot] };
