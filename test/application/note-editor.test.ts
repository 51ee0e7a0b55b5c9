import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { openPlayer } from '@/test/support/player';
import { laneOf, tuneOf } from '@/test/support/song-text';
import { songAt120, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { transposeSong } from '@domain/song/edits/key-edits';
import { setLevel } from '@domain/song/levels';
import { MAX_NOTES } from '@domain/song/song';

const empty = songAt120('C G Am F');

async function openNotes(start = empty, bar = 0) {
	const app = await openPlayer(start);
	app.noteEditor.open(bar);
	const song = () => app.editor.store.getState().song;
	return {
		...app,
		notes: app.noteEditor,
		song,
		tune: () => tuneOf(song()).join(' '),
		octave: () => app.noteEditor.store.getState().rows.filter((row) => row >= 60 && row < 72),
		notice: () => app.notices.store.getState().current?.message,
	};
}

describe('a tap', () => {
	it('adds a note on its eighth and sounds it, and a second tap only selects it', async () => {
		const { notes, tune, engine } = await openNotes();
		notes.tap(1.4, 64);
		notes.tap(1.4, 64);
		notes.tap(6.9, 67);
		expect(tune()).toBe('1,1,64 6.5,0.5,67');
		expect(engine.notesOn('live').map(({ pitch }) => pitch)).toEqual([64, 64, 67]);
	});

	it('lands on the swung eighth over a shuffle, and fills a pulse in 6/8', async () => {
		const swung = await openNotes(songAt120('C7', { band: genreBand('blues', '4/4') }));
		[0.6, 1.7].forEach((beat) => swung.notes.tap(beat, 60));
		expect(swung.tune()).toBe(`0,1,60 ${5 / 3},${1 / 3},60`);
		const lilting = await openNotes(songAt120('C', { timeSig: '6/8' }));
		lilting.notes.tap(1.6, 60);
		expect(lilting.tune()).toBe('1.5,1.5,60');
	});

	it('makes a note that gives way to the next until its length is chosen', async () => {
		const { notes, tune } = await openNotes();
		notes.tap(0, 60);
		notes.tap(0.5, 62);
		expect(tune()).toBe('0,0.5,60 0.5,0.5,62');
		notes.deleteNote();
		expect(tune()).toBe('0,1,60');
		notes.tap(0, 60);
		notes.lengthen(1);
		notes.tap(0.5, 62);
		expect(tune()).toBe('0,1.5,60 0.5,0.5,62');
	});

	it('is refused at 5,000 notes', async () => {
		const full = randomSong({ seed: 1, bars: 256, notes: MAX_NOTES });
		const { notes, song, notice } = await openNotes(full);
		notes.tap(1023.5, 96);
		expect([song(), notice()]).toEqual([full, 'A song holds up to 5,000 melody notes.']);
	});
});

it("makes one take of a visit's notes, also after the first was undone", async () => {
	const { notes, editor, recorder, song, tune } = await openNotes();
	notes.tap(0, 60);
	notes.close();
	notes.open(1);
	notes.tap(4, 62);
	editor.undo();
	[5, 6].forEach((beat) => notes.tap(beat, 64));
	expect(song().takes.map(({ noteCount }) => noteCount)).toEqual([1, 2]);
	recorder.visit.deleteLastTake();
	expect(tune()).toBe('0,1,60');
});

it('writes a tune with the buttons alone, from the bar in hand', async () => {
	const { notes, tune } = await openNotes(empty, 1);
	notes.addNext();
	notes.nudge('up');
	notes.lengthen(-1);
	notes.addNext();
	notes.nudge('up');
	notes.nudge('up');
	[1, 1].forEach(notes.lengthen);
	notes.goTo(12);
	notes.addNext();
	[-1, -1, -1].forEach(notes.lengthen);
	expect(tune()).toBe('4,0.5,69 4.5,1.5,72 12,0.25,72');
});

describe('moving a note', () => {
	it('takes a D4 past a held E4, and later and back, changing only its place', async () => {
		const { notes, tune } = await openNotes(
			withTune(empty, [
				[0, 4, 64],
				[1, 1, 62],
				[2, 1, 65],
			]),
		);
		notes.tap(1, 62);
		['up', 'up', 'later', 'earlier'].forEach(notes.nudge);
		expect(tune()).toBe('0,4,64 1,1,65 2,1,65');
	});

	it('leaves the length of a tapped neighbour alone, then and at the next tap', async () => {
		const { notes, tune } = await openNotes();
		notes.tap(0, 64);
		notes.tap(1, 62);
		notes.nudge('earlier');
		notes.tap(8, 60);
		expect(tune()).toBe('0,1,64 0.75,1,62 8,1,60');
	});

	it('takes its hidden doubles along, but not a note that it passes', async () => {
		const doubled = withTune(withTune(empty, [[0, 2, 62]]), [[0, 1, 62]]);
		const { notes, tune } = await openNotes(withTune(doubled, [[0, 3, 64]]));
		notes.tap(0, 62);
		['up', 'up'].forEach(notes.nudge);
		expect(tune()).toBe('0,1,65 0,3,64');
		notes.deleteNote();
		expect(tune()).toBe('0,3,64');
	});

	it("keeps its length through the song's end", async () => {
		const { notes, tune } = await openNotes(withTune(empty, [[12, 4, 60]]));
		notes.tap(13, 60);
		notes.moveTo(15, 60);
		notes.lengthen(1);
		expect(tune()).toBe('15,1,60');
		notes.moveTo(8, 60);
		expect(tune()).toBe('8,4,60');
	});
});

it('has a row for the scale, the chords and the tune, and keeps them until the key changes', async () => {
	const { notes, editor, octave } = await openNotes(withTune(songAt120('C E7'), [[0, 1, 70]]));
	notes.tap(0, 70);
	notes.deleteNote();
	expect(octave()).toEqual([71, 70, 69, 68, 67, 65, 64, 62, 60]);
	editor.apply((song) => transposeSong(song, 7));
	expect(octave()).toEqual([71, 69, 67, 66, 64, 63, 62, 60]);
	notes.showAllRows();
	expect(octave()).toHaveLength(12);
});

it('has rows for a tune that a change of key took below the keyboard, and moves it along them', async () => {
	const { notes, tune } = await openNotes(transposeSong(withTune(empty, [[0, 1, 48]]), 7));
	expect(notes.store.getState().rows.slice(-4)).toEqual([48, 47, 45, 43]);
	notes.tap(0, 43);
	const tunes = ['down', 'up', 'down'].map((direction) => {
		notes.nudge(direction);
		return tune();
	});
	expect(tunes).toEqual(['0,1,43', '0,1,45', '0,1,43']);
});

it('moves the whole melody by an octave, or not at all', async () => {
	const { notes, tune, notice } = await openNotes(
		withTune(empty, [
			[0, 1, 60],
			[1, 1, 72],
		]),
	);
	[-1, -1].forEach(notes.moveByOctave);
	expect([tune(), notice()]).toEqual(['0,1,48 1,1,60', 'The melody cannot go below C3.']);
});

it('adds four bars in which the chords come round again', async () => {
	const { notes, song } = await openNotes();
	notes.addPhrase();
	expect(laneOf(song())).toBe('C G Am F C G Am F');
});

it('says that the melody is Off as it opens', async () => {
	const { notice } = await openNotes(setLevel(empty, 'melody', 'off'));
	expect(notice()).toBe('The melody is Off in Pattern.');
});
