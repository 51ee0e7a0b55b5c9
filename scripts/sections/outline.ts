// A real song, reduced to what a new section can borrow: plain chords by the half bar, in C.
import type { ListName } from '@domain/form/known-sections';
import { sectionKind, type SectionKind } from '@domain/song/sections/section-kind';
import { chordOn, type Chord } from '@domain/theory/chord';
import { triadOn } from '@domain/theory/diatonic';
import { TONE } from '@domain/theory/quality';
import type { CorpusChord } from '../corpus/harte-chord';
import type { CorpusBar, CorpusSong } from '../corpus/read-corpus';

/** Null where a half bar cannot be told as one plain chord. */
export type Halves = readonly (Chord | null)[];

export interface Outline extends Pick<ListName, 'style' | 'mode'> {
	readonly sections: readonly {
		readonly kinds: readonly SectionKind[];
		readonly halves: Halves;
	}[];
}

function plainChord(chord: CorpusChord | null, scale: Outline['mode']): Chord | null {
	if (!chord?.intervals.includes(TONE.fifth)) return null;
	const { root, intervals } = chord;
	if (intervals.includes(TONE.majorThird)) return chordOn(root, 'maj');
	const isMinor =
		intervals.includes(TONE.minorThird) || triadOn(root, { root: 0, scale })?.quality === 'm';
	return chordOn(root, isMinor ? 'm' : 'maj');
}

/** A chord that only passes on a last beat is left out. A bar of three roots is a riff. */
function halvesOf({ metre, chords }: CorpusBar, song: CorpusSong): Halves {
	const isPlain = metre === song.metre && new Set(chords.map((chord) => chord?.root)).size <= 2;
	return [0, Math.floor(chords.length / 2)].map((place) =>
		isPlain ? plainChord(chords[place], song.mode) : null,
	);
}

export function hitOutline(song: CorpusSong): Outline {
	const sections = song.sections.map(({ name, phrases }, place) => {
		const isLast = place === song.sections.length - 1;
		return {
			kinds: [sectionKind(name), isLast ? ('Ending' as const) : null].filter(
				(kind) => kind !== null,
			),
			halves: phrases.flat().flatMap((bar) => halvesOf(bar, song)),
		};
	});
	return { style: 'pop', mode: song.mode, sections };
}
