import { expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { seededRandom } from '@/dev/seeded-random';
import { withTune } from '@/test/support/songs';
import { createTestApp } from '@/test/support/test-app';
import { range } from '@domain/numbers';
import { spanOfBar } from '@domain/song/song';
import { notesIn, within } from '@domain/song/spans';
import { ticksOf } from '@domain/song/ticks';
import { TIME_SIGS } from '@domain/theory/meter';
import { brokenRules } from './broken-rules';
import { chosenEdit } from './edits';
import { KEEPING_EDITS } from './section-edits';

const BACKING_EDITS = ['setChord', 'setChordLength', 'deleteChord', 'writeChart', 'setBand'];
const STEPS = [...Object.keys(KEEPING_EDITS), ...BACKING_EDITS, 'undo', 'undo', 'redo'];

/** What each bar's melody sounds like, in no order. */
function melodyBars(song) {
	return range(0, song.bars).map((bar) => {
		const span = spanOfBar(song, bar);
		return within(notesIn(song, span), span, () => 'part')
			.map((note) => [
				note.pitch,
				ticksOf(note.startBeat - span.startBeat),
				ticksOf(note.lengthBeats),
			])
			.sort()
			.join(' ');
	});
}

function lostBars(before, after) {
	const left = melodyBars(after);
	return melodyBars(before).filter(
		(bar) => bar && !(left.includes(bar) && left.splice(left.indexOf(bar), 1)),
	);
}

it('under random edits with undo, sections tile the song, stay alike and lose no note', () => {
	let spread = 0;
	for (const seed of range(0, 120)) {
		const { below, pick } = seededRandom(seed);
		const { editor, notices } = createTestApp();
		const song = () => editor.store.getState().song;
		const heldOver = range(0, 4).map(() => [below(18), 1 + below(9), pick([60, 62])]);
		editor.open(
			withTune(randomSong({ seed, bars: 6, notes: 12, timeSig: pick(TIME_SIGS) }), heldOver),
		);

		for (const name of range(0, 30).map(() => pick(STEPS))) {
			const before = song();
			if (name === 'undo' || name === 'redo') editor[name]();
			else if (editor.apply(chosenEdit({ name, seed: below(1e6) })))
				expect(lostBars(before, song()), `${name}, seed ${seed}`).toEqual([]);
			else expect(song()).toBe(before);
			expect(brokenRules(song()), `${name}, seed ${seed}`).toEqual([]);
			if (notices.store.getState().current?.message.startsWith('Also changed')) spread++;
		}
	}
	expect(spread).toBeGreaterThan(100);
});
