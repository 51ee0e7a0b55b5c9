import { createStore, type StoreApi } from 'zustand/vanilla';
import { barsOfSpan } from '@domain/song/bar-range';
import { blockAt } from '@domain/song/blocks';
import { sectionAt } from '@domain/song/sections/sections';
import {
	allBars,
	barAt,
	barBeats,
	oneBar,
	PHRASE_BARS,
	type BarRange,
	type Section,
} from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Editor } from './editor';
import type { Playback } from './playback';

interface InHandState {
	/** What the timeline was last asked to bring into view: a new value each time. */
	readonly barsToShow: BarRange | null;
}

/**
 * The place that the user is working on, from which the Editor's sheets and screens start: the
 * selected chord if it is in view, or else the playhead if it is, or else the first bar in view.
 */
export interface InHand {
	readonly store: StoreApi<InHandState>;
	beat(): Beats;
	bar(): number;
	/** Null in a song with no sections. */
	section(): Section | null;
	/** The timeline reports what it shows. Until it does, the whole song counts as in view. */
	setBarsInView(bars: BarRange): void;
	/** Scrolls to these bars. So do a selection, an Undo, a Redo and a move of the playhead. */
	show(bars: BarRange): void;
	/** Moves the playhead, and lets go of a selection that would otherwise stay in hand. */
	moveTo(bar: number): void;
	/** Brings a playhead that rests elsewhere to the start of the section or phrase in hand. */
	bringPlayhead(): void;
}

interface InHandNeeds {
	readonly editor: Pick<Editor, 'store' | 'selectBlock'>;
	readonly playback: Pick<Playback, 'store' | 'playhead' | 'seek' | 'isPlaying'>;
}

export function createInHand({ editor, playback }: InHandNeeds): InHand {
	const store = createStore<InHandState>(() => ({ barsToShow: null }));
	let barsInView: BarRange | null = null;

	const show = ({ fromBar, toBar }: BarRange): void =>
		store.setState({ barsToShow: { fromBar, toBar } });

	function isInView(bars: BarRange): boolean {
		return !barsInView || (bars.fromBar < barsInView.toBar && bars.toBar > barsInView.fromBar);
	}

	function beat(): Beats {
		const { song, selectedBeat } = editor.store.getState();
		if (!song) return 0;
		const selected = selectedBeat === null ? null : blockAt(song, selectedBeat);
		if (selected && isInView(barsOfSpan(song, selected))) return selected.startBeat;
		const lastBar = song.bars - 1;
		const fromBar = barAt(song, playback.playhead());
		if (fromBar <= lastBar && isInView(oneBar(fromBar))) return playback.playhead();
		return Math.min((barsInView ?? allBars(song)).fromBar, lastBar) * barBeats(song);
	}

	function bar(): number {
		const { song } = editor.store.getState();
		return song ? barAt(song, beat()) : 0;
	}

	function section(): Section | null {
		const { song } = editor.store.getState();
		return song && sectionAt(song, bar());
	}

	editor.store.subscribe(({ song, selectedBeat, restoredBars }, before) => {
		if (!song || song.id !== before.song?.id) {
			barsInView = null;
			store.setState({ barsToShow: null });
		} else if (restoredBars && restoredBars !== before.restoredBars) {
			show(restoredBars);
		} else if (selectedBeat !== null && selectedBeat !== before.selectedBeat) {
			show(barsOfSpan(song, blockAt(song, selectedBeat)));
		}
	});
	playback.store.subscribe(({ restingBeat }, before) => {
		const { song } = editor.store.getState();
		if (song && restingBeat !== before.restingBeat) show(oneBar(barAt(song, restingBeat)));
	});

	return {
		store,
		show,
		beat,
		bar,
		section,
		setBarsInView: (bars) => {
			barsInView = bars;
		},
		moveTo: (target) => {
			const { song } = editor.store.getState();
			if (!song) return;
			playback.seek(target * barBeats(song));
			editor.selectBlock(null);
			show(oneBar(target));
		},
		bringPlayhead: () => {
			const { song } = editor.store.getState();
			if (!song || playback.isPlaying()) return;
			const fromBar = barAt(song, playback.playhead());
			const held = section();
			if (sectionAt(song, fromBar) === held && isInView(oneBar(fromBar))) return;
			playback.seek((held?.fromBar ?? bar() - (bar() % PHRASE_BARS)) * barBeats(song));
		},
	};
}
