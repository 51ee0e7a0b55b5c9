import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { packages } from '@/package-lock.json';
import { version } from '@/package.json';
import withDebugInternet from '@/plugins/with-debug-internet';

const permissionsIn = (file) =>
	[...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(
		([, name]) => name,
	);

/** Gradle merges these into the app's own manifest. */
const libraryManifests = Object.entries(packages)
	.filter(([path, { dev }]) => path && !dev)
	.map(([path]) => `${path}/android/src/main/AndroidManifest.xml`)
	.filter((file) => existsSync(file));

describe('the generated release config', () => {
	let config, manifest, application, android, ios;

	beforeAll(() => {
		const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
			env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		});
		config = JSON.parse(output);
		({ android, ios } = config._internal.modResults);
		({ manifest } = android.manifest);
		[application] = manifest.application;
	});

	it("carries the app's name, ids and version", () => {
		expect(ios.infoPlist).toMatchObject({
			CFBundleDisplayName: 'Chordlark',
			CFBundleShortVersionString: version,
		});
		expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
			'app.chordlark',
			'app.chordlark',
		]);
	});

	it('asks for no permission but vibration, with those of every library counted', () => {
		const own = manifest['uses-permission'].map(({ $ }) => $);
		const asked = new Set([
			...own.map((each) => each['android:name']),
			...libraryManifests.flatMap(permissionsIn),
		]);
		for (const each of own)
			if (each['tools:node'] === 'remove') asked.delete(each['android:name']);

		expect(libraryManifests.flatMap(permissionsIn)).toContain('android.permission.INTERNET');
		expect([...asked]).toEqual(['android.permission.VIBRATE']);
		expect(
			Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
		).toEqual([]);
	});

	it('has the scene manifest without which iOS 27 stops the app at launch', () => {
		const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
		expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
			expect.objectContaining({
				UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/),
			}),
		]);
	});

	it('has no background audio and no service', () => {
		expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
		expect(application.service).toBeUndefined();
		expect(
			libraryManifests.filter((file) => readFileSync(file, 'utf8').includes('<service')),
		).toEqual([]);
	});

	it('keeps songs out of cloud backups', () => {
		expect(application.$['android:allowBackup']).toBe('false');
		expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
		expect(ios.entitlements).toEqual({});
	});

	it("raises Android's 6 MB cap on storage", () => {
		expect(android.gradleProperties).toContainEqual({
			type: 'property',
			key: 'AsyncStorage_db_size_in_MB',
			value: '1024',
		});
	});
});

it("gives the network back to Android's debug builds, so that they reach Metro", async () => {
	const root = mkdtempSync(`${tmpdir()}/chordlark-`);
	onTestFinished(() => rmSync(root, { recursive: true }));
	const files = ['main', 'debug', 'debugOptimized'].map(
		(variant) => `${root}/app/src/${variant}/AndroidManifest.xml`,
	);
	for (const file of files) {
		mkdirSync(dirname(file), { recursive: true });
		writeFileSync(file, '<manifest><application /></manifest>');
	}

	const { mods } = withDebugInternet({});
	await mods.android.dangerous({
		modRequest: { platformProjectRoot: root, nextMod: (mod) => mod },
	});

	const internet = ['android.permission.INTERNET'];
	expect(files.map(permissionsIn)).toEqual([[], internet, internet]);
});
