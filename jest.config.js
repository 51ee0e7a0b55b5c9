// Jest runs only test/phone, which mounts the whole app as each phone would. Vitest runs the rest.
const UNCOMPILED = ['@gorhom', '@shopify/flash-list', 'chord-symbol'];
const SCRIPTS = '\\.[jt]sx?$';

function phone(platform) {
	const preset = `jest-expo/${platform}`;
	const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
	const [packages, ...others] = transformIgnorePatterns;
	const [babel, { caller }] = transform[SCRIPTS];
	return {
		preset,
		displayName: platform,
		testMatch: ['<rootDir>/test/phone/*.test.ts', `<rootDir>/test/phone/${platform}/*.test.ts`],
		setupFiles: ['react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
		transform: {
			// Metro turns React Compiler on from the app's config, which Jest does not read.
			[SCRIPTS]: [babel, { caller: { ...caller, supportsReactCompiler: true } }],
			'\\.flac$': '<rootDir>/test/stand-ins/flac-asset.js',
		},
		transformIgnorePatterns: [
			packages.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
			...others,
		],
		moduleNameMapper: {
			// The entry that Metro takes. The worklets of its CommonJS build capture whole modules.
			'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
			'^lucide-react-native/icons/(.*)$':
				'<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
		},
	};
}

module.exports = {
	projects: [phone('ios'), phone('android')],
	// On a cold cache every worker compiles the whole app for itself.
	maxWorkers: 2,
	testTimeout: 300_000,
};
