import { expect, it } from 'vitest';
import { fourBars, openRecorder } from '@/test/support/recorder';
import { looping, songAt120 } from '@/test/support/songs';
import { setCapo } from '@domain/fingering/capo';
import { setTempo } from '@domain/song/tempo';

const twoSections = songAt120('[Verse]\nC G\n[Chorus]\nF C');

it('sounds a chord that is touched in silence, and counts in to its bar', async () => {
	const { musicStand, recorder, playback, transport, reach } = await openRecorder(
		songAt120('C | Dm G'),
	);
	musicStand.goTo(6);
	expect([transport.isPlaying('chord'), playback.playhead()]).toEqual([true, 6]);
	recorder.playAlong();
	reach(1);
	expect(transport.position()).toBeCloseTo(5);
});

it('counts a playing band in again at a touched bar, even outside the loop', async () => {
	const { musicStand, recorder, transport, reach, notice } = await openRecorder(
		looping(twoSections, 0, 2),
	);
	recorder.playAlong();
	reach(2);
	musicStand.goTo(12);
	expect(transport.elapsed()).toBeLessThan(-3);
	reach(1);
	expect(transport.position()).toBeCloseTo(13);
	expect(notice().message).toBe('The loop is off now.');
});

it('plays a song in sections to its end, unless the loop is on', async () => {
	for (const song of [twoSections, looping(twoSections, 0, 4)]) {
		const { recorder, transport, wait } = await openRecorder(song);
		recorder.playAlong();
		wait(15);
		expect(transport.isPlaying('jam')).toBe(song.loopOn);
	}
});

it('keeps the capo with the song, and leaves it on through Undo', async () => {
	const { editor, library, storage, song } = await openRecorder();
	editor.apply((open) => setTempo(open, 80));
	editor.apply((open) => setCapo(open, 3));
	editor.undo();
	expect(song()).toMatchObject({ capo: 3, tempo: 120, chords: fourBars.chords });
	await library.save();
	expect([...storage.items.values()].join()).toContain('"capo":3');
});
