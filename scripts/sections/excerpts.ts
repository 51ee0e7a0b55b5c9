// The four and eight bars that a real song offers to a new section.
import { paceOf, writeHalfBars, type HalfBars } from '@domain/form/half-bars';
import { range } from '@domain/numbers';
import type { SectionKind } from '@domain/song/sections/section-kind';
import type { Halves, Outline } from './outline';

export interface Excerpt {
	readonly text: string;
	readonly halves: HalfBars;
	readonly kinds: readonly SectionKind[];
	readonly song: Outline;
}

const PHRASE_HALVES = 8;

function isWhole(halves: Halves): halves is HalfBars {
	return !halves.includes(null);
}

function phrasesOf(halves: Halves, length: number, step: number): HalfBars[] {
	return range(0, Math.floor((halves.length - length) / step) + 1)
		.map((place): Halves => halves.slice(place * step, place * step + length))
		.filter(isWhole);
}

/** What one song writes as two bars a chord, or two chords a bar, another writes as one and one. */
function atEveryPace(halves: Halves, length: number, step: number): HalfBars[] {
	const slow = phrasesOf(halves, 2 * length, 2 * step)
		.filter((long) => long.every(({ root }, half) => root === long[half - (half % 4)].root))
		.map((long) => long.filter((_, half) => half % 4 === 0).flatMap((chord) => [chord, chord]));
	const quick = phrasesOf(halves, length / 2, Math.min(step, length / 2))
		.filter((short) => paceOf(short) >= 1.5)
		.map((short) => short.flatMap((chord) => [chord, chord]));
	return [...phrasesOf(halves, length, step), ...slow, ...quick];
}

/** They start where a phrase does. An ending may be any bars, up to the next section's first. */
export function excerptsOf(song: Outline, bars: number, isEnding: boolean): Excerpt[] {
	return song.sections.flatMap(({ kinds, halves }, place) => {
		const landing = song.sections[place + 1]?.halves[0] ?? null;
		const found = isEnding
			? atEveryPace([...halves, landing, landing], 2 * bars, 2)
			: atEveryPace(halves, 2 * bars, PHRASE_HALVES);
		return found.map((excerpt) => ({
			text: writeHalfBars(excerpt),
			halves: excerpt,
			kinds,
			song,
		}));
	});
}
