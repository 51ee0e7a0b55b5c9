const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SUBJECTS = [
	'theory',
	'song',
	'accompaniment',
	'harmony',
	'form',
	'fingering',
	'midi',
	'audio',
	'export',
];
const SHIPPED = ['app', 'components', 'hooks', 'lib', 'src'];
const UNSHIPPED = ['test', 'e2e', 'scripts', 'dev'];
const SHARED_COMPONENTS = [
	'ui',
	'chord',
	'song-controls',
	'chart-preview',
	'lead-sheet',
	'performance',
];
const COMPONENT_FOLDERS = require('node:fs').readdirSync(`${__dirname}/components`);

const forbid = (target, from, except) => ({ target, from, except });

/** Each of these folders may import only those before it. */
const inOrder = (parent, folders) =>
	folders.slice(0, -1).map((folder, index) =>
		forbid(
			`${parent}/${folder}`,
			folders.slice(index + 1).map((later) => `${parent}/${later}`),
		),
	);

const LAYERS = [
	forbid(SHIPPED, UNSHIPPED),
	forbid('src', ['app', 'components', 'hooks', 'lib']),
	forbid('src/domain', ['src/application', 'src/infrastructure']),
	forbid('src/domain', 'assets', ['data']),
	...inOrder('src/domain', SUBJECTS),
	forbid('src/application', ['src/infrastructure', 'assets']),
	forbid('src/infrastructure', 'src/application', ['ports']),
	forbid('lib', ['app', 'components', 'hooks', 'src/application', 'src/infrastructure']),
	forbid('hooks', ['app', 'components', 'lib', 'src/infrastructure']),
	forbid('components', ['app', 'src/application', 'src/infrastructure']),
	...inOrder('components', SHARED_COMPONENTS),
	...COMPONENT_FOLDERS.map((feature) =>
		forbid(`components/${feature}`, 'components', [
			...new Set([feature, ...SHARED_COMPONENTS]),
		]),
	),
];

// Metro does not tree-shake, so these roots would each add hundreds of kilobytes.
const HEAVY_ROOTS = [
	'lucide-react-native',
	'date-fns',
	'zod',
	'tonal',
	'@expo-google-fonts/google-sans-flex',
].map((name) => ({
	name,
	allowTypeImports: true,
	message: 'Import the one module that you need.',
}));
const MANUAL_MEMO = {
	name: 'react',
	importNames: ['useCallback', 'useMemo'],
	message: 'React Compiler does this.',
};
const NAVIGATION = { group: ['@react-navigation/*'], message: 'Only app/ knows navigation.' };
const BARE_LIST = { group: ['@shopify/flash-list'], message: 'Use LongList.' };
const PLATFORM = {
	regex: '^(react|expo)($|[-/])|^@(react-native|expo|gorhom|shopify)',
	message: 'The domain and the application run without React Native or Expo.',
};

// React Compiler silently skips a component that it cannot handle. The preset reports most causes.
const COMPILER_SKIPS = ['hooks', 'invariant', 'rule-suppression', 'syntax', 'todo'];
const DOM_GLOBALS = [
	'document',
	'history',
	'localStorage',
	'location',
	'navigator',
	'sessionStorage',
	'window',
];

const restrictImports = (...patterns) => ({
	'@typescript-eslint/no-restricted-imports': [
		'error',
		{
			paths: [...HEAVY_ROOTS, MANUAL_MEMO],
			patterns,
		},
	],
});

const typeScriptIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

module.exports = defineConfig([
	{ ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results', 'playwright-report'] },
	expo,
	{
		settings: {
			'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
			'import/ignore': ['node_modules'],
		},
		rules: {
			'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYERS }],
		},
	},
	{
		files: typeScriptIn([...SHIPPED, 'scripts', 'dev']),
		// The graph that it would build first takes longer than the search that it saves.
		rules: { 'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }] },
	},
	{
		// These are not type-checked.
		files: ['**/*.js', ...typeScriptIn(['test', 'e2e'])],
		languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
		rules: { 'no-undef': 'error' },
	},
	{
		files: typeScriptIn([...SHIPPED, 'scripts', 'dev']),
		rules: {
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-explicit-any': 'error',
		},
	},
	{
		files: typeScriptIn(SHIPPED),
		ignores: ['**/*.web.*'],
		rules: {
			'no-restricted-globals': [
				'error',
				...DOM_GLOBALS.map((name) => ({ name, message: 'Only a .web file has a DOM.' })),
			],
		},
	},
	{
		files: typeScriptIn(SHIPPED),
		rules: Object.fromEntries(COMPILER_SKIPS.map((name) => [`react-hooks/${name}`, 'error'])),
	},
	{ files: typeScriptIn(SHIPPED), rules: restrictImports(NAVIGATION, BARE_LIST) },
	{ files: ['components/ui/long-list.tsx'], rules: restrictImports(NAVIGATION) },
	{ files: typeScriptIn(['app']), rules: restrictImports(BARE_LIST) },
	{
		files: typeScriptIn(['src/domain', 'src/application']),
		rules: restrictImports(NAVIGATION, PLATFORM),
	},
	{
		files: typeScriptIn(['app', 'components', 'hooks']),
		rules: {
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6,8})$|rgba?\\(|hsla?\\()/i]',
					message: 'Colours come from the theme.',
				},
			],
		},
	},
]);
