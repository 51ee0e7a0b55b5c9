import { describe, expect, it } from 'vitest';
import { fourBars, openRecorder } from '@/test/support/recorder';
import { tuneOf } from '@/test/support/song-text';
import { withTune } from '@/test/support/songs';
import { setLevel } from '@domain/song/levels';
import { setTempo } from '@domain/song/tempo';

const TUNE = [
	[0, 2, 60],
	[2, 2, 64],
	[4, 3, 67],
];
const late = (beats) => TUNE.map(([start, length, pitch]) => [start + beats, length, pitch]);

async function visit(song = fourBars) {
	const app = await openRecorder(song);
	const leave = app.recordVisit.begin();
	function record(tune) {
		app.recorder.record();
		for (const [start, length, pitch] of tune) app.tap(start + 0.06, pitch, length - 0.12);
		app.recorder.stop();
	}
	return { ...app, leave, record, state: app.recordVisit.store.getState };
}

describe('Delete last take', () => {
	it.each([
		['a sixteenth late', 0.25],
		['exactly', 0],
	])('leaves the first take as recorded after it was played again %s', async (_, beats) => {
		const { record, recordVisit, song, notice } = await visit();
		record(TUNE);
		record(late(beats));
		recordVisit.deleteLastTake();
		expect(tuneOf(song())).toEqual(TUNE);
		expect(notice().message).toBe('Deleted 3 notes');
	});

	it('takes away the bars that the take added, and says so', async () => {
		const { record, recordVisit, song, notice } = await visit();
		record(late(20));
		expect(song().bars).toBe(8);
		recordVisit.deleteLastTake();
		expect([song().bars, notice().message]).toEqual([4, 'Deleted 3 notes and 4 bars']);
	});
});

it('offers Undo and Redo only for what was done in this visit', async () => {
	const { editor, recordVisit, record, leave, state } = await visit();
	leave();
	for (let tempo = 60; tempo <= 121; tempo++) editor.apply((song) => setTempo(song, tempo));
	editor.undo();
	const steps = [recordVisit.begin, () => record(TUNE), editor.undo, editor.redo];
	const offered = steps.map((step) => {
		step();
		return [state().canUndo, state().canRedo].join();
	});
	expect(offered).toEqual(['false,false', 'true,false', 'false,true', 'true,false']);
});

describe('Replace the earlier notes', () => {
	const earlier = withTune(fourBars, [...TUNE, [7.5, 0.5, 69], [12, 2, 72]]);

	it('leaves the new take alone where it plays, as one undo step', async () => {
		const { editor, record, recordVisit, song, state } = await visit(earlier);
		record([
			[3, 1, 62],
			[4.25, 1, 65],
			[12, 1, 71],
		]);
		const layered = song();
		expect(state().offersReplace).toBe(true);
		recordVisit.replaceEarlierNotes();
		expect(tuneOf(song()).join(' ')).toBe('0,2,60 2,1,64 3,1,62 4.25,1,65 7.5,0.5,69 12,1,71');
		expect(state().offersReplace).toBe(false);
		editor.undo();
		expect([song(), state().offersReplace]).toEqual([layered, true]);
	});

	it('is not offered for a take in a gap, nor again once both are kept', async () => {
		const { record, recordVisit, state } = await visit(earlier);
		record([[8, 4, 60]]);
		expect(state().offersReplace).toBe(false);
		record(TUNE);
		recordVisit.keepEarlierNotes();
		record(TUNE);
		recordVisit.deleteLastTake();
		expect(state().offersReplace).toBe(false);
	});
});

it('offers to turn the melody on after a take that would not be heard', async () => {
	const { record, notice, song } = await visit(setLevel(fourBars, 'melody', 'off'));
	record(TUNE);
	notice().action.run();
	expect(song().levels.melody).toBe('normal');
});
