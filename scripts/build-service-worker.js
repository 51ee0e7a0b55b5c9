// Runs after the web build. Workbox copies the functions below into the worker as text.
const { generateSW } = require('workbox-build');

/** A server that is slow or in trouble counts as none, and the cached page opens. */
const promptAnswerOnly = {
	requestWillFetch: ({ request }) =>
		new Request(request, { cache: 'no-cache', signal: AbortSignal.timeout(1500) }),
	fetchDidSucceed: ({ response }) =>
		response.status < 400 ? response : Promise.reject(new Error(response.statusText)),
};

generateSW({
	globDirectory: 'dist',
	globPatterns: ['**/*'],
	// The default leaves out `node_modules`, where Expo puts the fonts.
	globIgnores: ['metadata.json'],
	maximumFileSizeToCacheInBytes: 20e6,
	dontCacheBustURLsMatching: /[0-9a-f]{32}/,
	swDest: 'dist/service-worker.js',
	inlineWorkboxRuntime: true,
	sourcemap: false,
	skipWaiting: true,
	clientsClaim: true,
	// The page is asked of the server first, so that the next launch is already the new release.
	directoryIndex: '',
	runtimeCaching: [
		{
			urlPattern: ({ request }) => request.mode === 'navigate',
			handler: 'NetworkOnly',
			options: {
				plugins: [promptAnswerOnly],
				precacheFallback: { fallbackURL: 'index.html' },
			},
		},
	],
}).then(({ warnings }) => {
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
