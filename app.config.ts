import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const ID = 'app.chordlark';
const BLUE = '#1F5FD6';
/** Each upload to a store needs a higher one. */
const BUILD_NUMBER = 2;

const config: ExpoConfig = {
	name: 'Chordlark',
	slug: 'chordlark',
	description,
	version,
	platforms: ['ios', 'android', 'web'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	primaryColor: BLUE,
	icon: './assets/images/icon.png',
	ios: {
		bundleIdentifier: ID,
		buildNumber: String(BUILD_NUMBER),
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
	},
	android: {
		package: ID,
		versionCode: BUILD_NUMBER,
		allowBackup: false,
		adaptiveIcon: {
			backgroundColor: BLUE,
			foregroundImage: './assets/images/adaptive-icon.png',
			monochromeImage: './assets/images/monochrome-icon.png',
		},
		blockedPermissions: [
			'android.permission.INTERNET',
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.WRITE_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
		],
	},
	// Memoises every component, so that a touch redraws only what it changed.
	experiments: { reactCompiler: true },
	web: { output: 'single', favicon: './assets/images/favicon.png' },
	plugins: [
		[
			'expo-splash-screen',
			{ image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: BLUE },
		],
		[
			'react-native-audio-api',
			{
				iosBackgroundMode: false,
				androidPermissions: [],
				androidForegroundService: false,
				// FLAC needs neither.
				disableFFmpeg: true,
				disableStaticExternalLibs: true,
			},
		],
		// iOS 27 stops an app at launch unless it has a scene manifest.
		['expo-build-properties', { ios: { enableSceneSupport: true } }],
		'./plugins/with-larger-storage',
		'./plugins/with-debug-internet',
	],
};

export default config;
