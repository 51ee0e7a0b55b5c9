import fc from 'fast-check';
import { seededRandom, type SeededRandom } from '@/dev/seeded-random';
import type { SongEdit } from '@application/editor/editor';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { QUANTIZE_GRIDS } from '@domain/settings';
import { setBand } from '@domain/song/band';
import { blockAt } from '@domain/song/blocks';
import { cycleTo, deleteBars, insertBars, repeatBars } from '@domain/song/edits/bar-edits';
import * as chords from '@domain/song/edits/chord-edits';
import { setScale, transposeSong } from '@domain/song/edits/key-edits';
import {
	clearMelody,
	deleteLastTake,
	deleteNote,
	nudgeNote,
} from '@domain/song/edits/melody-edits';
import { setLoop, setLoopOn } from '@domain/song/loop';
import { addTake, placeTap } from '@domain/song/recording/take';
import {
	barBeats,
	PARTS,
	songBeats,
	VOICING_OCTAVES,
	type NewId,
	type Song,
} from '@domain/song/song';
import { setTempo } from '@domain/song/tempo';
import { renameSong } from '@domain/song/title';
import { SCALE_TYPES } from '@domain/theory/key';
import { QUALITIES } from '@domain/theory/quality';
import { SECTION_EDITS } from './section-edits';

type RandomEdit = (song: Song, random: SeededRandom, newId: NewId) => ReturnType<SongEdit>;

const anyBlock = (song: Song, { below }: SeededRandom) =>
	blockAt(song, below(songBeats(song) * 2) / 2);

const anyChord = ({ below, pick }: SeededRandom) => ({
	root: below(12),
	quality: pick(QUALITIES).name,
	bass: pick([null, below(12)]),
	voicingOctave: pick(VOICING_OCTAVES),
});

function anyBars(song: Song, { below }: SeededRandom) {
	const fromBar = below(song.bars);
	return { fromBar, toBar: fromBar + 1 + below(song.bars - fromBar) };
}

const anyChart = (random: SeededRandom) =>
	range(0, random.below(9)).map(() => ({
		chord: random.below(5) === 0 ? null : anyChord(random),
		beats: (1 + random.below(12)) / 2,
	}));

/** Few pitches, so that notes collide; they run from the count-in to past the song's end. */
function anyTake(song: Song, { below, pick }: SeededRandom) {
	const swing = pick(['straight', 'eighths', 'sixteenths'] as const);
	const fromBeat = song.loopOn ? song.loopStartBeat : below(song.bars) * barBeats(song);
	const rules = { fromBeat, grid: pick(QUANTIZE_GRIDS), swingAt: () => swing };
	return range(0, below(25)).flatMap(() => {
		const downBeat = fromBeat - 1 + below(14_000) / 997;
		const tap = {
			pitch: pick([48, 60, 61, 107]),
			downBeat,
			upBeat: downBeat + below(3000) / 997,
		};
		return placeTap(song, tap, rules) ?? [];
	});
}

const withChords =
	(edit: RandomEdit): RandomEdit =>
	(song, random, newId) =>
		song.chords.length > 0 ? edit(song, random, newId) : song;

const withMelody =
	(edit: RandomEdit): RandomEdit =>
	(song, random, newId) =>
		song.notes.length > 0 ? edit(song, random, newId) : song;

const EDITS: Record<string, RandomEdit> = {
	...SECTION_EDITS,
	setChord: (song, random, newId) =>
		chords.setChord(song, anyBlock(song, random), anyChord(random), newId),
	appendChord: (song, random, newId) => chords.appendChord(song, anyChord(random), newId),
	writeChart: (song, random, newId) =>
		chords.writeChart(song, anyBlock(song, random).startBeat, anyChart(random), newId),
	splitChord: withChords((song, { pick }, newId) =>
		chords.splitChord(song, pick(song.chords), newId),
	),
	deleteChord: withChords((song, { pick }) => chords.deleteChord(song, pick(song.chords))),
	setChordLength: withChords((song, { below, pick }, newId) =>
		chords.setChordLength(song, pick(song.chords), below(60) / 3, newId),
	),
	insertBars: (song, { below, pick }, newId) =>
		insertBars(song, below(song.bars + 1), pick([1, 1, 2, 4, 250]), newId),
	deleteBars: (song, random, newId) => deleteBars(song, anyBars(song, random), newId),
	repeatBars: (song, random, newId) =>
		repeatBars(song, anyBars(song, random), random.below(song.bars + 1), newId),
	cycleTo: (song, { pick }, newId) => cycleTo(song, song.bars + pick([0, 1, 3, 8, 300]), newId),
	setBand: (song, random, newId) => {
		const band = genreBand(random.pick(genresFor(song.timeSig)).id, song.timeSig);
		return setBand(
			song,
			anyBars(song, random),
			random.pick([band, { [random.pick(PARTS)]: null }]),
			newId,
		);
	},
	setLoop: (song, { below }) =>
		setLoop(song, { fromBar: below(song.bars + 4) - 2.3, toBar: below(song.bars + 4) - 1.6 }),
	setLoopOn: (song) => setLoopOn(song, !song.loopOn),
	setTempo: (song, { below }) => setTempo(song, below(900) / 3),
	transposeSong: (song, { below }) => transposeSong(song, below(12)),
	setScale: (song, { pick }) => setScale(song, pick(SCALE_TYPES)),
	renameSong: (song, { pick }) =>
		renameSong(song, pick(['', ' 밤  버스 ', '"\\{', '🎸'.repeat(60), 'a'.repeat(61)])),
	addTake: (song, random, newId) => addTake(song, anyTake(song, random), newId, song.updatedAt),
	deleteNote: withMelody((song, { pick }) => deleteNote(song, pick(song.notes).id)),
	nudgeNote: withMelody((song, { pick }) =>
		nudgeNote(
			song,
			pick(song.notes).id,
			pick([{ semitones: pick([-1, 1]) }, { beats: pick([-0.5, -0.25, 0.25, 0.5]) }]),
		),
	),
	deleteLastTake: (song, _random, newId) => deleteLastTake(song, newId),
	clearMelody,
};

export interface EditChoice {
	readonly name: string;
	readonly seed: number;
}

/** Takes come up more often, since three other edits remove notes. */
export const editChoice: fc.Arbitrary<EditChoice> = fc.record({
	name: fc.constantFrom(...Object.keys(EDITS), 'addTake', 'addTake', 'addTake'),
	seed: fc.nat(),
});

export function chosenEdit({ name, seed }: EditChoice): SongEdit {
	return (song, newId) => EDITS[name](song, seededRandom(seed), newId);
}
