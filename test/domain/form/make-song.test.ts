import { randomUUID as newId } from 'node:crypto';
import { expect, it } from 'vitest';
import { plainSong } from '@/dev/plain-song';
import { randomSong } from '@/dev/random-song';
import { seededRandom } from '@/dev/seeded-random';
import { brokenRules } from '@/test/application/random-edits/broken-rules';
import { lettersOf, linesOf } from '@/test/support/song-form';
import { songOf, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { progressionDraft, setupOf } from '@domain/accompaniment/progression-song';
import { makeSong } from '@domain/form/make-song';
import { newChoices } from '@domain/form/section-choices';
import { range } from '@domain/numbers';
import { createSong } from '@domain/song/create-song';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { keyHint } from '@domain/song/real-key';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';
import { songBeats } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';
import { SCALE_TYPES } from '@domain/theory/key';
import { TIME_SIGS } from '@domain/theory/meter';
import { QUALITIES } from '@domain/theory/quality';

const WHOLE_FORM = /^Intro (Verse Chorus ){2,3}Bridge (Chorus )+Ending$/;

const made = (song) => makeSong(song, newId).value;
const namesOf = ({ sections }) => sections.map(({ name }) => name).join(' ');

function expectWhole(song, said) {
	const minutes = songBeats(song) / song.tempo;
	expect(namesOf(song), said).toMatch(WHOLE_FORM);
	expect(minutes >= 2 && minutes <= 3.5, `${said}: ${minutes} minutes`).toBe(true);
	expect(song.chords.at(-1).root, said).toBe(song.keyRoot);
	expect(brokenRules(song), said).toEqual([]);
}

it('makes a whole song of every bundled progression', () => {
	PROGRESSIONS.forEach((progression, place) => {
		const draft = progressionDraft(setupOf(progression, place % 12), 'Test');
		const song = made(createSong(draft, newId, 0));
		expectWhole(song, progression.name);
		expect(keyHint(song), progression.name).toBeNull();
		const sung = linesOf(song)
			.slice(1, -1)
			.map((line) => line.split(': ')[1]);
		expect(new Set(sung).size, progression.name).toBe(3);
	});
});

it.each(TIME_SIGS)('keeps to the length at any tempo in %s', (timeSig) => {
	for (const tempo of range(4, 25).map((tens) => 10 * tens))
		expectWhole(made(songOf('C G Am F', { tempo, timeSig })), `${tempo} BPM`);
});

it('has three progressions of each kind for any chords at all', () => {
	for (const seed of range(0, 250)) {
		const { below, pick } = seededRandom(seed);
		const qualities = pick([
			['maj', 'm'],
			['7', 'm7'],
			['5'],
			QUALITIES.map(({ name }) => name),
		]);
		const chart = range(0, 1 + below(12)).map(() => ({
			chord: below(8) > 0 ? chordOn(pick([0, 5, 7, below(12)]), pick(qualities)) : null,
			beats: 1 + below(6),
		}));
		const timeSig = pick(TIME_SIGS);
		const band = genreBand(pick(['pop', 'swing']), timeSig);
		const song = plainSong(chart, { scaleType: pick(SCALE_TYPES), timeSig, band });
		for (const kind of SECTION_KINDS)
			expect(newChoices(song, kind), `${kind}, seed ${seed}`).toHaveLength(3);
		expect(brokenRules(made(song))).toEqual([]);
	}
});

it('sings the user’s melody in every verse, and nowhere else', () => {
	const song = made(withTune(songOf('C G Am F'), [[1, 2, 64]]));
	expect(lettersOf(song)).toBe('ABCBCDCE');
	expect(linesOf(song).slice(0, 2)).toEqual(['Intro: C G Am F', 'Verse: C G Am F C G Am F']);
	expect(song.notes.map(({ startBeat }) => (startBeat - 1) / 4)).toEqual([4, 8, 20, 24]);
});

it('writes in the key that the loop sounds in, unless the user has turned that down', () => {
	const loop = songOf('G D Em C');
	const lastRoot = (song) => made(song).chords.at(-1).root;
	expect([loop, { ...loop, keyHintDismissed: true }].map(lastRoot)).toEqual([7, 0]);
});

it('writes a verse too for a blank song', () => {
	expectWhole(made(plainSong([])), 'blank');
});

it.each([
	{ bars: 200, notes: 0 },
	{ bars: 16, notes: 3000 },
])('has one verse where two would pass a limit: %o', (size) => {
	expect(namesOf(made(randomSong({ seed: 3, ...size })))).toBe(
		'Intro Verse Chorus Bridge Chorus Ending',
	);
});
