const path = require('node:path');

/** Turns an imported asset into the URL of a file in the app's bundle. */
module.exports = {
  process: (_, filePath) => ({
    code: `module.exports = 'file:///bundle/${path.basename(filePath)}';`,
  }),
};
