import { describe, expect, it } from 'vitest';
import { openPlayer } from '@/test/support/player';
import { looping, songAt120 } from '@/test/support/songs';
import { deleteBars } from '@domain/song/edits/bar-edits';

const chords = 'C G Am F '.repeat(6);
const plain = songAt120(chords);
const sectioned = songAt120(chords, {
	sections: [
		{ name: 'Intro', bars: 2 },
		{ name: 'Verse', bars: 14 },
		{ name: 'Chorus', bars: 8 },
	],
});

describe('the bar in hand', () => {
	it('is the selected chord, then the playhead, then the first bar in view', async () => {
		const { editor, inHand } = await openPlayer(looping(sectioned, 0, 2));
		inHand.moveTo(9);
		editor.selectBlock(4);
		inHand.setBarsInView({ fromBar: 0, toBar: 10 });
		expect([inHand.bar(), inHand.section().name]).toEqual([1, 'Intro']);
		inHand.setBarsInView({ fromBar: 6, toBar: 16 });
		expect([inHand.bar(), inHand.section().name]).toEqual([9, 'Verse']);
		inHand.setBarsInView({ fromBar: 16, toBar: 24 });
		expect([inHand.bar(), inHand.section().name]).toEqual([16, 'Chorus']);
	});

	it('leaves an old selection for the bar that the playhead is moved to', async () => {
		const { editor, inHand, earharmony } = await openPlayer(plain);
		editor.selectBlock(4);
		inHand.moveTo(6);
		earharmony.begin();
		expect(earharmony.store.getState().trial.chord.startBeat).toBe(24);
	});

	it('follows a playing band', async () => {
		const { playback, inHand, wait } = await openPlayer(plain);
		playback.play();
		wait(5);
		expect(inHand.bar()).toBe(2);
	});

	it('never makes a playing band jump', async () => {
		const { playback, inHand, wait } = await openPlayer(sectioned);
		playback.play();
		wait(1);
		inHand.setBarsInView({ fromBar: 16, toBar: 24 });
		inHand.bringPlayhead();
		expect(playback.playhead()).toBeLessThan(4);
	});

	it('stays inside a song that has shrunk', async () => {
		const { editor, inHand } = await openPlayer(plain);
		inHand.setBarsInView({ fromBar: 16, toBar: 24 });
		editor.apply((song, newId) => deleteBars(song, { fromBar: 4, toBar: 24 }, newId));
		expect(inHand.bar()).toBe(3);
	});

	it.each([
		['stays in the section in hand', sectioned, [0, 24], 7, 3],
		['comes to the start of another section', sectioned, [0, 24], 21, 16],
		['stays in a plain song while it is in view', plain, [0, 12], 11, 3],
		['comes from out of view to the start of the phrase', plain, [12, 24], 18, 16],
	])('the playhead %s', async (_name, song, [fromBar, toBar], selectedBar, expectedBar) => {
		const { editor, playback, inHand } = await openPlayer(song);
		inHand.moveTo(3);
		inHand.setBarsInView({ fromBar, toBar });
		editor.selectBlock(selectedBar * 4);
		inHand.bringPlayhead();
		expect(playback.playhead()).toBe(expectedBar * 4);
	});
});
