import { withoutRepeats, type Chord } from '../theory/chord';
import { sectionKind } from './sections/section-kind';
import { allBars, spanOfBars, type BarRange, type Song } from './song';
import { chordsIn } from './spans';

const MAIN_CHORDS = 4;

/** A loop becomes its song's verse, and stays that whatever is added or moved before it. */
function mainBars(song: Song): BarRange {
	return (
		song.sections.find(({ name }) => sectionKind(name) === 'Verse') ??
		song.sections.find(({ name }) => sectionKind(name) !== 'Intro') ??
		allBars(song)
	);
}

/** The first few chords of a song's verse or loop, which stand for the whole song. */
export function mainChords(song: Song): Chord[] {
	const chords = chordsIn(song, spanOfBars(song, mainBars(song)));
	return withoutRepeats(chords.length > 0 ? chords : song.chords)
		.slice(0, MAIN_CHORDS)
		.map(({ root, quality, bass }) => ({ root, quality, bass }));
}
