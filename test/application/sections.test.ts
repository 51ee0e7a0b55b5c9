import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { openPlayer, settle } from '@/test/support/player';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { looping, songAt120 } from '@/test/support/songs';
import { range } from '@domain/numbers';
import { deleteBars } from '@domain/song/edits/bar-edits';
import { setChordLength } from '@domain/song/edits/chord-edits';
import { loopBars } from '@domain/song/loop';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { joinSection, setWords, startSection } from '@domain/song/sections/heading-edits';
import { deleteSection, moveSection } from '@domain/song/sections/section-edits';
import { chordOn } from '@domain/theory/chord';

async function open(first) {
	const app = await openPlayer(first);
	return {
		...app,
		song: () => app.editor.store.getState().song,
		said: () => app.notices.store.getState().current?.message,
		source: () => app.transport.store.getState().source,
	};
}

const loop = songAt120('C G Am F');
const twice = formOf('Verse: C Am', 'Chorus: F G', 'Chorus');

it('confirms a chord in every chorus as one undo step, with a word', async () => {
	const { editor, chordPicker, song, said } = await open(twice);
	editor.selectBlock(8);
	chordPicker.begin();
	chordPicker.pick(chordOn(2, 'm'));
	chordPicker.confirm();
	expect(linesOf(song()).slice(1)).toEqual(['Chorus: Dm G', 'Chorus: Dm G']);
	expect(said()).toBe('Also changed in Chorus 2.');
	editor.undo();
	expect(song()).toEqual(twice);
});

it('says that a section was separated beside the edit’s own message', async () => {
	const { editor, said } = await open(twice);
	editor.apply((song, newId) => deleteBars(song, { fromBar: 2, toBar: 3 }, newId), {
		message: 'Deleted bar 3.',
	});
	expect(said()).toBe('Deleted bar 3.\nChorus 1 is now edited separately.');
});

describe('a section’s words', () => {
	const worded = setWords(twice, twice.sections[2], 'Paper kites').value;

	it('never go with its bars unsaid, and one tap brings them back', async () => {
		const { editor, notices, song, said } = await open(worded);
		editor.apply((of, newId) => deleteBars(of, { fromBar: 4, toBar: 6 }, newId));
		expect(said()).toBe('The words of Chorus 2 were removed.');
		notices.store.getState().current.action.run();
		expect(song().sections).toEqual(worded.sections);
	});

	it('are not said to be removed when they move to the section before', async () => {
		const { editor, said } = await open(worded);
		editor.apply((of) => joinSection(of, of.sections[2]));
		expect(said()).toBeUndefined();
	});
});

describe('Add a section', () => {
	it('plays a choice out of the bar before it, and leaves the song alone', async () => {
		const { sectionAdder, engine, wait, song, source } = await open(loop);
		sectionAdder.offer('Bridge');
		const choice = sectionAdder.store
			.getState()
			.choices.find(({ chart }) => chart.length === 4);
		sectionAdder.play(choice);
		await settle();
		wait(11);
		const roots = range(0, 5).map(
			(bar) => engine.notesOn('bass').findLast(({ beat }) => beat <= 4 * bar).pitch % 12,
		);
		expect(roots).toEqual([5, ...choice.chart.map(({ chord }) => chord.root)]);
		expect(source()).toBeNull();
		expect(song()).toBe(loop);
	});

	it('leads to a whole form when its first offer is taken each time', async () => {
		const { sectionAdder, song } = await open(loop);
		for (let added = 0; added < 7; added++) {
			sectionAdder.offer();
			sectionAdder.addChosen();
		}
		expect(
			song()
				.sections.map(({ name }) => name)
				.join(' '),
		).toBe('Intro Verse Chorus Verse Chorus Bridge Chorus Ending');
		expect(lettersOf(song())).toBe('ABCBCDCE');
	});
});

it('makes a song that plays from its intro to its end, and one Undo brings the loop back', async () => {
	const looped = looping(loop, 0, 4);
	const { sectionAdder, editor, playback, song, source } = await open(looped);
	playback.seek(8);
	sectionAdder.addForm();
	await settle();
	expect([source(), playback.playhead(), song().loopOn]).toEqual(['song', 0, false]);
	expect(song().sections[0].name).toBe('Intro');
	editor.undo();
	expect(song()).toEqual(looped);
	editor.redo();
	expect(song().loopOn).toBe(false);
});

it.each([true, false])(
	'keeps a loop that was set after an Ending when that is undone (on: %s)',
	async (loopOn) => {
		const { sectionAdder, editor, song } = await open(looping(loop, 0, 4));
		sectionAdder.offer('Ending');
		sectionAdder.addChosen();
		editor.apply((current) => ({ ...looping(current, 1, 3), loopOn }));
		editor.undo();
		expect(song()).toEqual({ ...looping(loop, 1, 3), loopOn });
	},
);

it.each([
	['moved', (song, newId) => moveSection(song, song.sections[0], 1, newId)],
	['deleted', (song, newId) => deleteSection(song, song.sections[0], newId)],
])('brings the loop back with a looped section that was %s', async (_, edit) => {
	const looped = looping(twice, 0, 2);
	const { editor, song } = await open(looped);
	editor.apply(edit);
	editor.undo();
	expect(song()).toEqual(looped);
});

it('keeps the choruses alike however many lengths are tried for a chord', async () => {
	const { editor, song } = await open(twice);
	editor.beginGesture();
	for (const beats of [5, 12, 6])
		editor.amend((first, newId) => setChordLength(first, twice.chords[2], beats, newId));
	expect(linesOf(song())).toEqual(['Verse: C Am', 'Chorus: F:6 G:2', 'Chorus: F:6 G:2']);
	expect(lettersOf(song())).toBe('ABB');
	editor.undo();
	expect(song()).toEqual(twice);
});

it('refuses whatever would pass 256 bars, with nothing changed', async () => {
	const { sectionAdder, editor, notices, song, said } = await open(
		randomSong({ seed: 1, bars: 253, notes: 40 }),
	);
	function expectRefusal(attempt) {
		const before = song();
		notices.dismiss();
		attempt();
		expect(said()).toBe('A song holds up to 256 bars.');
		expect(song()).toBe(before);
	}
	expectRefusal(sectionAdder.addForm);
	sectionAdder.offer('Ending');
	expectRefusal(sectionAdder.addChosen);
	expectRefusal(sectionAdder.addEmpty);
	expectRefusal(() => sectionAdder.playFamous(PROGRESSIONS[0]));
	editor.apply((current, newId) => startSection(current, 250, 'Chorus', newId));
	sectionAdder.addAgain(song().sections[1]);
	expect(song().bars).toBe(256);
	expectRefusal(() => sectionAdder.addAgain(song().sections[1]));
});

it('plays a section as its band is changed, and loops it', async () => {
	const { sectionPlayer, transport, song, source } = await open(twice);
	sectionPlayer.setEnergy(twice.sections[1], 'soft');
	await settle();
	expect([source(), transport.position()]).toEqual(['section preview', 8]);
	expect(song().sections[2].energy).toBe('soft');
	sectionPlayer.loop(twice.sections[2]);
	await settle();
	expect([source(), transport.position(), song().loopOn]).toEqual(['song', 16, true]);
	expect(loopBars(song())).toEqual({ fromBar: 4, toBar: 6 });
});
