import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { heightOf, layOutSong } from '@/components/lead-sheet/song-layout';
import { createViewport, OWN_SCROLL_MS, USER_HOLDS_MS } from '@/components/lead-sheet/viewport';
import { songOf, withTune } from '@/test/support/songs';
import { PHONE_PAGE } from '@/test/support/timeline';
import { barNumbers } from '@domain/song/bar-range';

const song = songOf('C G Am F '.repeat(16));
const rows = layOutSong(song, PHONE_PAGE);

function openAtRow(row) {
	let inView;
	const viewport = createViewport({
		rows,
		height: 300,
		scrollTo: (top) => viewport.scrolled(top),
		onBarsInView: (bars) => (inView = bars),
	});
	viewport.scrolled(rows[row].top);
	return { viewport, shown: () => barNumbers(inView) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe("the timeline's viewport", () => {
	it('goes to bars only if none of them is in view', () => {
		const { viewport, shown } = openAtRow(5);
		viewport.reveal({ fromBar: 0, toBar: 64 });
		expect(shown()).toBe('21–36');
		viewport.reveal({ fromBar: 9, toBar: 10 });
		expect(shown()).toBe('9–24');
	});

	it('goes to the end for bars that Undo has taken from there', () => {
		const { viewport, shown } = openAtRow(0);
		viewport.reveal({ fromBar: 64, toBar: 68 });
		expect(shown()).toBe('61–64');
	});

	it('shows a new last section together with the footer', () => {
		const { viewport, shown } = openAtRow(14);
		const sections = [
			{ name: 'Verse', bars: 64 },
			{ name: 'Ending', bars: 2 },
		];
		const longer = layOutSong(songOf('C G '.repeat(33), { sections }), PHONE_PAGE);
		viewport.setRows(longer);
		viewport.reveal({ fromBar: 64, toBar: 66 });
		expect(shown()).toBe('65–66');
		expect(viewport.top() + 300 - heightOf(longer)).toBeGreaterThan(150);
	});

	it('keeps its bars when rows above them grow', () => {
		const { viewport, shown } = openAtRow(5);
		viewport.setRows(layOutSong(withTune(song, [[0, 64, 60]]), PHONE_PAGE));
		expect(shown()).toBe('21–36');
	});

	it('keeps a pinned footer still for one new layout', () => {
		const { viewport } = openAtRow(14);
		const before = heightOf(rows) - viewport.top();
		const [longer, longest] = [17, 18].map((times) =>
			layOutSong(songOf('C G Am F '.repeat(times)), PHONE_PAGE),
		);
		viewport.pinFooter();
		viewport.setRows(longer);
		viewport.setRows(longest);
		expect(heightOf(longer) - viewport.top()).toBe(before);
	});

	it('holds the playing row at the top for a player, and shows all of one that is too tall', () => {
		const sections = [{ name: 'Verse', bars: 8, words: 'Kettle on the sill\n'.repeat(20) }];
		const sung = layOutSong(songOf('C G Am F C G F C', { sections }), {
			...PHONE_PAGE,
			wordsUnder: 'rows',
		});
		const viewport = createViewport({
			rows: sung,
			height: 200,
			readsAhead: true,
			scrollTo: (top) => viewport.scrolled(top),
		});
		viewport.follow(16);
		expect(viewport.top()).toBe(sung[1].top);
		viewport.follow(31);
		expect(viewport.top() + 200).toBe(sung[1].bottom);
	});

	it('counts as flung from a drag until its scrolling ends', () => {
		const { viewport } = openAtRow(0);
		expect(viewport.isFlung()).toBe(false);
		viewport.dragged();
		for (let top = 0; top < 400; top += 20) {
			vi.advanceTimersByTime(32);
			viewport.scrolled(top);
		}
		expect(viewport.isFlung()).toBe(true);
		vi.advanceTimersByTime(200);
		expect(viewport.isFlung()).toBe(false);
	});

	it('follows the band, except for a while after the user has scrolled', () => {
		const { viewport, shown } = openAtRow(0);
		viewport.follow(rows[8].startBeat);
		expect(shown()).toBe('33–48');
		vi.advanceTimersByTime(OWN_SCROLL_MS);
		viewport.scrolled(rows[1].top);
		viewport.follow(rows[9].startBeat);
		expect(shown()).toBe('5–20');
		vi.advanceTimersByTime(USER_HOLDS_MS);
		viewport.follow(rows[9].startBeat);
		expect(shown()).toBe('37–52');
	});
});
