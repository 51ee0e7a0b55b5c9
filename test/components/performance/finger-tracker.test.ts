import { describe, expect, it } from 'vitest';
import { createFingerTracker } from '@/components/performance/finger-tracker';
import { range } from '@domain/numbers';

/** White keys are 50 wide. The lower octave lies between 150 and 300 down. */
function keyboard() {
	const events: string[] = [];
	const fingers = createFingerTracker({
		press: (pitch) => events.push(`+${pitch}`),
		release: (pitch) => events.push(`-${pitch}`),
	});
	fingers.resize({ width: 350, height: 300 });
	fingers.shiftTo(60);
	return { fingers, played: () => events.join(' ') };
}

describe('fingers on the keyboard', () => {
	it.each([
		['the lower white keys', 280, [60, 62, 64, 65, 67, 69, 71]],
		['the upper black keys', 20, range(72, 84)],
	])('play each key once in a slide along %s', (_, y, pitches) => {
		const { fingers, played } = keyboard();
		for (const x of range(0, 360)) fingers.place({ id: 0, x, y });
		expect(played()).toBe(pitches.map((pitch) => `+${pitch} -${pitch}`).join(' '));
	});

	it('do not trill on the line between two keys', () => {
		const { fingers, played } = keyboard();
		for (const x of [49, 51, 48, 52]) fingers.place({ id: 0, x, y: 280 });
		expect(played()).toBe('+60');
	});

	it('hold a key until the last of them leaves it', () => {
		const { fingers, played } = keyboard();
		for (const id of [0, 1]) fingers.place({ id, x: 20, y: 280 });
		fingers.lift({ id: 0 });
		expect(played()).toBe('+60 +60');
		fingers.lift({ id: 1 });
		expect(played()).toBe('+60 +60 -60');
	});

	it('let go of the note that they struck, though the octave has shifted', () => {
		const { fingers, played } = keyboard();
		fingers.place({ id: 0, x: 20, y: 280 });
		fingers.shiftTo(72);
		fingers.place({ id: 0, x: 22, y: 280 });
		fingers.liftAll();
		expect(played()).toBe('+60 -60');
	});
});
