const { basename } = require('node:path');

/** A Jest transform. It gives a sample's address in the app's bundle, where Metro gives a number. */
module.exports = {
	process: (_source, path) => ({ code: `module.exports = 'file:///${basename(path)}';` }),
};
