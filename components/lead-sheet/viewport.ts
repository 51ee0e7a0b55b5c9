import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp } from '@domain/numbers';
import { spanOfBars, type BarRange } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { RowsInView } from './drawn-rows';
import {
	CHORD_LANE_HEIGHT,
	heightOf,
	rowAtBeat,
	rowIndexAt,
	RULER_HEIGHT,
	type Row,
} from './song-layout';

/** How long the view stays where the user left it. */
export const USER_HOLDS_MS = 4000;
/** Scroll events this soon after our own scroll are its echo, not the user. */
export const OWN_SCROLL_MS = 1000;

/** Scroll events that follow a drag with no longer gap than this are its fling. */
const FLING_GAP_MS = 100;

/** About what the footer's buttons take. */
const FOOTER_ROOM = 176;

/** The window onto the rows, and every reason for moving it. */
export interface Viewport {
	readonly inView: StoreApi<RowsInView>;
	top(): number;
	height(): number;
	scrolled(top: number): void;
	resized(height: number): void;
	/** A phone may not have had the room yet for a move that came with a new layout. */
	contentResized(): void;
	/** Glides if the way is short. */
	moveTo(top: number): void;
	/** Takes a new layout, and keeps the first row in view where it was. */
	setRows(rows: readonly Row[]): void;
	/** The next layout keeps the footer where it is instead, so that a new row pushes the song up. */
	pinFooter(): void;
	/** Brings these bars into view, unless some of them are. The last section brings the footer. */
	reveal(bars: BarRange): void;
	/** Keeps the playing beat (null in silence) in view. Cheap enough for every frame. */
	follow(beat: Beats | null): void;
	/** A finger is moving the view, so it stops following for a while. */
	dragged(): void;
	/** Whether a drag or its fling is still moving the view. A touch then only stops it. */
	isFlung(): boolean;
}

export interface ViewportNeeds {
	readonly rows: readonly Row[];
	/** A guess, for the first paint. */
	readonly height: number;
	/** Bars to start at, if they are not on the first screen. */
	readonly firstBars?: BarRange | null;
	readonly scrollTo: (top: number, glide: boolean) => void;
	/** Holds the playing row at the top, so that a player sees what comes. Otherwise it turns pages. */
	readonly readsAhead?: boolean;
	readonly onBarsInView?: (bars: BarRange) => void;
}

/** A row that is taller than the view moves up in this many steps as it is played. */
const STEPS_IN_ROW = 4;

function readingTop(row: Row, beat: Beats, height: number): number {
	const step = Math.floor((STEPS_IN_ROW * (beat - row.startBeat)) / row.lengthBeats);
	return row.top + (Math.max(0, row.bottom - row.top - height) * step) / (STEPS_IN_ROW - 1);
}

export function createViewport(needs: ViewportNeeds): Viewport {
	let { rows, height } = needs;
	const rowOf = (bars: BarRange): Row => rowAtBeat(rows, spanOfBars(rows[0], bars).startBeat);
	const firstRow = needs.firstBars ? rowOf(needs.firstBars) : rows[0];
	let top = firstRow.bottom > height ? firstRow.top : 0;
	let heldAt = 0;
	let flungAt = 0;
	let ownScroll = { y: 0, glide: false, at: 0 };
	let footerPinned = false;
	let playing = false;
	let followedTop: number | null = null;

	const rowsInView = (): RowsInView => ({
		first: rowIndexAt(rows, top),
		end: rowIndexAt(rows, top + height) + 1,
	});
	const inView = createStore(rowsInView);

	/** Those whose chords can be read. */
	function barsInView(): BarRange {
		const { first, end } = rowsInView();
		const read = rows.slice(first, end).filter(({ rulerTop }) => {
			const middle = rulerTop + RULER_HEIGHT + CHORD_LANE_HEIGHT / 2;
			return middle >= top && middle <= top + height;
		});
		return {
			fromBar: (read[0] ?? rows[first]).fromBar,
			toBar: (read.at(-1) ?? rows[first]).toBar,
		};
	}

	function report(): void {
		inView.setState(rowsInView());
		needs.onBarsInView?.(barsInView());
	}

	function scrollTo(y: number, glide: boolean): void {
		ownScroll = { y: Math.max(0, y), glide, at: Date.now() };
		needs.scrollTo(ownScroll.y, glide);
	}

	const isOwnScroll = (): boolean => Date.now() - ownScroll.at < OWN_SCROLL_MS;
	const isFlung = (): boolean => Date.now() - flungAt < FLING_GAP_MS;
	// Gliding a long way would draw every row in between.
	const moveTo = (y: number): void => scrollTo(y, Math.abs(y - top) < 2 * height);

	function hold(): void {
		heldAt = Date.now();
		ownScroll.at = 0;
		followedTop = null;
	}

	return {
		inView,
		moveTo,
		isFlung,
		dragged: () => {
			flungAt = Date.now();
			hold();
		},
		top: () => top,
		height: () => height,
		scrolled: (y) => {
			if (!isOwnScroll()) hold();
			if (isFlung()) flungAt = Date.now();
			top = y;
			report();
		},
		resized: (newHeight) => {
			height = newHeight;
			report();
		},
		contentResized: () => {
			if (isOwnScroll()) needs.scrollTo(ownScroll.y, ownScroll.glide);
		},
		setRows: (next) => {
			const first = rows[rowIndexAt(rows, top)];
			const shift = footerPinned
				? heightOf(next) - heightOf(rows)
				: rowAtBeat(next, first.startBeat).top - first.top;
			const isFirstLayout = next === rows;
			rows = next;
			footerPinned = false;
			if (shift !== 0 || (isFirstLayout && top > 0)) {
				top = clamp(top + shift, 0, heightOf(rows));
				scrollTo(top, false);
			}
			report();
		},
		pinFooter: () => {
			footerPinned = true;
			hold();
		},
		reveal: (bars) => {
			const shown = barsInView();
			const row = rowOf(bars);
			const { toBar } = rows[rows.length - 1];
			const isLastSection = row.heading?.section?.toBar === toBar && bars.toBar === toBar;
			const withFooter = Math.min(row.top, heightOf(rows) + FOOTER_ROOM - height);
			if (isLastSection && withFooter > top) moveTo(withFooter);
			else if (row.fromBar >= shown.toBar || bars.toBar <= shown.fromBar) moveTo(row.top);
		},
		follow: (beat) => {
			if (!playing) [heldAt, followedTop] = [0, null];
			playing = beat !== null;
			if (beat === null || Date.now() - heldAt < USER_HOLDS_MS) return;
			const row = rowAtBeat(rows, beat);
			const wanted = needs.readsAhead ? readingTop(row, beat, height) : row.top;
			if (wanted === followedTop) return;
			followedTop = wanted;
			if (needs.readsAhead || row.rulerTop < top || row.bottom > top + height) moveTo(wanted);
		},
	};
}
