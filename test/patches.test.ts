import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { dependencies, scripts } from '@/package.json';

const LIBRARY = 'react-native-audio-api';
const PATCH = `patches/${LIBRARY}+${dependencies[LIBRARY]}.patch`;
const PROCESSOR = `node_modules/${LIBRARY}/common/cpp/audioapi/core/utils/buffer/SingleBufferProcessor.cpp`;

describe("the patch that keeps a looped instrument's attack on a phone", () => {
	it('is applied on install, and fails the install if it cannot be', () => {
		expect(scripts.postinstall).toBe('patch-package --error-on-fail');
		expect(dependencies).toHaveProperty('patch-package');
	});

	it('is for this version of the library, and is in the installed source', () => {
		expect(existsSync(PATCH), PATCH).toBe(true);
		const [atBoundary] = /::atBoundary\(\) const \{[^}]*\}/.exec(
			readFileSync(PROCESSOR, 'utf8'),
		);
		expect(atBoundary).toMatch(/REVERSE &&\s+position_ < static_cast<double>\(startFrame_\)/);
	});
});
