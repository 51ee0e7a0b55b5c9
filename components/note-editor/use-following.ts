import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useBarsToShow } from '@/hooks/use-bars-to-show';
import { useSelectedNote } from '@/hooks/use-note-editor';
import { usePlayheadFrames } from '@/hooks/use-playback';
import { pitchesIn } from '@domain/song/note-rows';
import { barAt, oneBar, spanOfBar, spanOfBars, type BarRange, type Song } from '@domain/song/song';
import type { BarScroll } from './use-bar-scroll';
import type { RowScroll } from './use-row-scroll';

/** After a touch the view stays this long where the user has it, so they can write to the band. */
const HOLD_MS = 4000;

/**
 * Takes the view to the bars that are asked for, the selected note and the playhead. Call the
 * returned function on every touch.
 */
export function useFollowing(song: Song, bars: BarScroll, rows: RowScroll): () => void {
	const touchedAt = useRef(0);
	const playingBar = useRef<number | 'stopped' | null>(null);
	const hold = useLatestCallback(() => {
		touchedAt.current = Date.now();
	});

	function showBar(bar: number): void {
		bars.scrollTo(spanOfBar(song, bar).startBeat);
		rows.centre(pitchesIn(song, oneBar(bar)));
	}

	const wanted = useBarsToShow();
	const show = useEffectEvent((range: BarRange) => {
		const barLength = spanOfBar(song, 0).lengthBeats;
		if (bars.beatsShown(spanOfBars(song, range)) < barLength) showBar(range.fromBar);
		else rows.centre(pitchesIn(song, bars.inView));
	});
	useLayoutEffect(() => {
		if (wanted) show(wanted);
	}, [wanted]);

	const note = useSelectedNote(song);
	const showNote = useEffectEvent(() => {
		hold();
		if (!note) return;
		if (bars.beatsShown(note) <= 0)
			bars.scrollTo(spanOfBar(song, barAt(song, note.startBeat)).startBeat);
		rows.reveal(note.pitch);
	});
	useEffect(() => showNote(), [note?.startBeat, note?.lengthBeats, note?.pitch]);

	usePlayheadFrames((beat, playing) => {
		const bar = playing ? barAt(song, beat) : 'stopped';
		// Play asks to see the band, whatever was touched before it.
		if (playingBar.current === 'stopped') touchedAt.current = 0;
		const isHeld = Date.now() - touchedAt.current < HOLD_MS;
		if (bar !== 'stopped' && bar !== playingBar.current && !isHeld) showBar(bar);
		playingBar.current = bar;
	});

	return hold;
}
