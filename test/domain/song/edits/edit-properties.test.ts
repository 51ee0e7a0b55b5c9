import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { seededRandom } from '@/dev/seeded-random';
import { withTake } from '@/dev/with-take';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { arrange } from '@domain/accompaniment/arrange';
import { range } from '@domain/numbers';
import { setBand } from '@domain/song/band';
import { chordAt } from '@domain/song/blocks';
import { deleteBars, insertBars, repeatBars } from '@domain/song/edits/bar-edits';
import { setChord, setChordLength } from '@domain/song/edits/chord-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { deleteLastTake, nudgeNote } from '@domain/song/edits/melody-edits';
import { heardNotes } from '@domain/song/heard-notes';
import { addTake } from '@domain/song/recording/take';
import { barBeats, songBeats, spanOfBar, spanOfBars } from '@domain/song/song';
import { notesIn, within } from '@domain/song/spans';
import { ticksOf } from '@domain/song/ticks';
import { TIME_SIGS } from '@domain/theory/meter';

/** Two pitches and long notes, so that they hide one another and cross bar lines. */
const crowdedTake = (beats, { below, pick }) =>
	range(0, 1 + below(8)).map(() => ({
		startBeat: below(beats) + pick([0, 0, 0, 1 / 3]),
		lengthBeats: pick([2 / 3, 1, 2, 3, 4, 9]),
		pitch: pick([60, 62]),
		velocity: 100,
	}));

function anyBars(song, { below }) {
	const fromBar = below(song.bars);
	return { fromBar, toBar: fromBar + 1 + below(Math.min(song.bars - 1, song.bars - fromBar)) };
}

/** Held chords and layered takes, which earlier bar edits have already cut here and there. */
function tangledSong(random) {
	const { below, pick, newId } = random;
	let song = randomSong({ seed: below(1000), bars: 2 + below(3), timeSig: pick(TIME_SIGS) });
	for (let round = 0; round < 3; round++) {
		song = setChordLength(song, pick(song.chords), 1 + below(8), newId).value;
		song = withTake(song, crowdedTake(songBeats(song), random), newId);
		const atBar = below(song.bars);
		song = pick([
			song,
			insertBars(song, atBar, 1, newId).value,
			repeatBars(song, anyBars(song, random), atBar, newId).value,
		]);
	}
	return song;
}

const timed = (note, fromBeat = 0) =>
	`${note.pitch} ${ticksOf(note.startBeat - fromBeat)} ${ticksOf(note.lengthBeats)}`;

const soundOf = (song) =>
	arrange(song, 0, songBeats(song))
		.map((note) => `${note.track} ${timed(note)}`)
		.sort();

const barsOf = (song) =>
	range(0, song.bars).map((bar) => {
		const span = spanOfBar(song, bar);
		const notes = within(notesIn(song, span), span, () => 'part');
		const chords = range(0, barBeats(song) * 2).map((eighth) => {
			const chord = chordAt(song, span.startBeat + eighth / 2);
			return chord && `${chord.root}${chord.quality}`;
		});
		return [chords, notes.map((note) => timed(note, span.startBeat)).sort()];
	});

/** Stores a song and reads it back, as on the next visit. */
function saved(song) {
	const read = decodeSong(song.id, encodeSong(song)).song;
	deepStrictEqual(read, song);
	return read;
}

const forAnySong = (check) => () =>
	fc.assert(
		fc.property(fc.noBias(fc.nat()), (seed) => {
			const random = seededRandom(seed);
			check(tangledSong(random), random);
		}),
		{ seed: 11, numRuns: 200 },
	);

describe('a song sounds the same', () => {
	it(
		'after a take is recorded and deleted',
		forAnySong((song, random) => {
			const take = crowdedTake(songBeats(song) + 8, random);
			const recorded = saved(addTake(song, take, random.newId, 0));
			deepStrictEqual(soundOf(saved(deleteLastTake(recorded, random.newId))), soundOf(song));
		}),
	);

	it(
		'after a note moves there and back',
		forAnySong((song, { below, pick }) => {
			const { id, startBeat } = pick(heardNotes(song));
			const [beats, semitones] = [below(songBeats(song)) - startBeat, pick([-2, 0, 2])];
			const there = saved(nudgeNote(song, id, { beats, semitones }));
			const back = nudgeNote(there, id, { beats: -beats, semitones: -semitones });
			deepStrictEqual(soundOf(back), soundOf(song));
		}),
	);

	it(
		'in a key, whichever keys led there',
		forAnySong((song, { below }) => {
			const keys = range(0, 5).map(() => below(12));
			const toured = keys.reduce((moved, root) => saved(transposeSong(moved, root)), song);
			deepStrictEqual(toured, transposeSong(song, keys.at(-1)));
			deepStrictEqual(transposeSong(toured, song.keyRoot), song);
		}),
	);

	it(
		'after bars are inserted and deleted',
		forAnySong((song, { below, newId }) => {
			const [fromBar, count] = [below(song.bars + 1), 1 + below(2)];
			const longer = saved(insertBars(song, fromBar, count, newId).value);
			const back = deleteBars(longer, { fromBar, toBar: fromBar + count }, newId).value;
			deepStrictEqual(soundOf(saved(back)), soundOf(song));
		}),
	);
});

describe('the other bars keep their chords and melody', () => {
	const count = ({ fromBar, toBar }) => toBar - fromBar;

	it(
		'when bars are inserted or repeated',
		forAnySong((song, random) => {
			const [bars, atBar] = [anyBars(song, random), random.below(song.bars + 1)];
			for (const { value } of [
				insertBars(song, atBar, count(bars), random.newId),
				repeatBars(song, bars, atBar, random.newId),
			])
				deepStrictEqual(barsOf(saved(value)).toSpliced(atBar, count(bars)), barsOf(song));
		}),
	);

	it(
		'when bars are deleted',
		forAnySong((song, random) => {
			const bars = anyBars(song, random);
			const { value } = deleteBars(song, bars, random.newId);
			deepStrictEqual(
				barsOf(saved(value)),
				barsOf(song).toSpliced(bars.fromBar, count(bars)),
			);
		}),
	);

	it(
		'when some get another chord and band',
		forAnySong((song, random) => {
			const bars = anyBars(song, random);
			const chord = { root: random.below(12), quality: '7', bass: null };
			const changed = setChord(song, spanOfBars(song, bars), chord, random.newId);
			const others = (version) => barsOf(version).toSpliced(bars.fromBar, count(bars));
			const edited = setBand(changed, bars, { bass: null }, random.newId);
			deepStrictEqual(others(saved(edited)), others(song));
		}),
	);
});

it(
	'repeated bars sound as the bars that they repeat',
	forAnySong((song, random) => {
		const [{ fromBar, toBar }, atBar] = [anyBars(song, random), random.below(song.bars)];
		const { value } = repeatBars(song, { fromBar, toBar }, atBar, random.newId);
		deepStrictEqual(
			barsOf(value).slice(atBar, atBar + toBar - fromBar),
			barsOf(song).slice(fromBar, toBar),
		);
	}),
);
