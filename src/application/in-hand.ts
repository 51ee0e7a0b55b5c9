import { barsOfSpan } from '@domain/song/bar-range';
import { blockAt } from '@domain/song/blocks';
import { sectionAt } from '@domain/song/sections/sections';
import { allBars, barAt, barBeats, type BarRange, type Section } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Editor } from './editor';
import type { Playback } from './playback';

const PHRASE_BARS = 4;

/**
 * The place that the user is working on, from which the Editor's sheets and screens start: the
 * selected chord if it is in view, or else the playhead if it is, or else the first bar in view.
 */
export interface InHand {
	beat(): Beats;
	bar(): number;
	/** Null in a song with no sections. */
	section(): Section | null;
	/** The timeline reports what it shows. Null counts the whole song as in view. */
	setBarsInView(bars: BarRange | null): void;
	/** Moves the playhead, and lets go of a selection that would otherwise stay in hand. */
	moveTo(bar: number): void;
	/** Unless the playhead is there already, brings it to the start of the section or phrase in hand. */
	bringPlayhead(): void;
}

interface InHandNeeds {
	readonly editor: Pick<Editor, 'store' | 'selectBlock'>;
	readonly playback: Pick<Playback, 'playhead' | 'seek'>;
}

export function createInHand({ editor, playback }: InHandNeeds): InHand {
	let barsInView: BarRange | null = null;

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
		if (fromBar <= lastBar && isInView({ fromBar, toBar: fromBar + 1 }))
			return playback.playhead();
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

	return {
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
		},
		bringPlayhead: () => {
			const { song } = editor.store.getState();
			if (!song) return;
			const fromBar = barAt(song, playback.playhead());
			const held = section();
			if (sectionAt(song, fromBar) === held && isInView({ fromBar, toBar: fromBar + 1 }))
				return;
			playback.seek((held?.fromBar ?? bar() - (bar() % PHRASE_BARS)) * barBeats(song));
		},
	};
}
