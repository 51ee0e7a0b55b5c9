import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { dependencies, scripts } from '@/package.json';

const LIBRARY = 'react-native-audio-api';

const installed = (path) => readFileSync(`node_modules/${LIBRARY}/${path}`, 'utf8');

describe("the patches to the phone's audio engine", () => {
	it('are applied on install, and fail the install if they cannot be', () => {
		expect(scripts.postinstall).toBe('patch-package --error-on-fail');
		expect(dependencies).toHaveProperty('patch-package');
	});

	it.each(readdirSync('patches'))('are for the installed version: %s', (patch) => {
		expect(patch).toContain(`${LIBRARY}+${dependencies[LIBRARY]}+`);
	});

	it("keep a looped instrument's attack", () => {
		const [atBoundary] = /::atBoundary\(\) const \{[^}]*\}/.exec(
			installed('common/cpp/audioapi/core/utils/buffer/SingleBufferProcessor.cpp'),
		);
		expect(atBoundary).toMatch(/REVERSE &&\s+position_ < static_cast<double>\(startFrame_\)/);
	});

	it('start no JavaScript runtime for each piece of an export', () => {
		expect(installed('src/core/OfflineAudioContext.ts')).not.toContain('createAudioRuntime');
	});
});
