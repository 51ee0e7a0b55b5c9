const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/** The main manifest blocks the network. A debug build gets it back, to reach Metro. */
module.exports = function withDebugInternet(config) {
	return withDangerousMod(config, [
		'android',
		async (mod) => {
			for (const variant of DEBUG_VARIANTS) {
				const file = `${mod.modRequest.platformProjectRoot}/app/src/${variant}/AndroidManifest.xml`;
				const manifest = await Manifest.readAndroidManifestAsync(file);
				Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
				await Manifest.writeAndroidManifestAsync(file, manifest);
			}
			return mod;
		},
	]);
};
