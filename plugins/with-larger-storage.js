const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MEGABYTES = 1024;

/** Android's AsyncStorage stops at 6 MB in all, which a handful of long songs would fill. */
module.exports = function withLargerStorage(config) {
	return withGradleProperties(config, (mod) => {
		mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			'AsyncStorage_db_size_in_MB',
			String(MEGABYTES),
		);
		return mod;
	});
};
