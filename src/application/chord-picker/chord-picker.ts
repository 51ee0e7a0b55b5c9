import { createStore, type StoreApi } from 'zustand/vanilla';
import { blockAt } from '@domain/song/blocks';
import { temporaryId } from '@domain/song/create-song';
import { growTo } from '@domain/song/edits/bar-edits';
import { pasteSheet } from '@domain/song/sheet/paste-sheet';
import type { ChordSheet } from '@domain/song/sheet/read-sheet';
import {
	barAt,
	barBeats,
	DEFAULT_VOICING_OCTAVE,
	endOf,
	keyOf,
	MIN_CHORD_BEATS,
	type Song,
} from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { chordSymbol } from '@domain/theory/naming/spelling';
import type { Beats, Semitones } from '@domain/units';
import type { Editor, SongEdit } from '../editor/editor';
import type { Playback } from '../editor/playback';
import type { Notice } from '../notices';
import type { Device } from '../ports/device';
import { afterChip, isTrying, withTriedChord, type PickerVisit } from './picker-visit';

interface PickerState {
	/** Outlasts `end`, so that a closing sheet has something to show. */
	readonly visit: PickerVisit | null;
}

/** Tries chords in the selected block by ear. Only `confirm`, `keep` and `fill` change the song. */
export interface ChordPickerService {
	readonly store: StoreApi<PickerState>;
	begin(): void;
	end(): void;
	pick(chord: Chord): void;
	/** A second tap gives back the chord that was there, with all that the first brought or dropped. */
	toggle(tone: Semitones): void;
	adjust(change: Partial<Pick<PickerVisit, 'chord' | 'voicingOctave'>>): void;
	/** Sounds a chord without choosing it. */
	hear(chord: Chord): void;
	/** Starts the band a bar before the block, so that the tried chord is heard in its place. */
	playIntoBlock(): void;
	/** Writes the tried chord, or a typed one in its place. False if there was none to write. */
	confirm(typed?: Chord): boolean;
	/**
	 * Writes the tried chord, if it is a new one, for the menu or screen that goes on from it. Nobody
	 * tapped Confirm, so it says so and offers Undo.
	 */
	keep(): void;
	/** Moves to the following block. False after the last bar that a song can have. */
	advance(): boolean;
	/** Writes typed or pasted chords, headings and words from the block on. */
	fill(sheet: ChordSheet): boolean;
}

interface ChordPickerNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply' | 'selectBlock' | 'undoAction'>;
	readonly playback: Pick<Playback, 'audition' | 'tryOut' | 'play'>;
	readonly device: Pick<Device, 'vibrate'>;
}

export function createChordPicker({
	editor,
	playback,
	device,
}: ChordPickerNeeds): ChordPickerService {
	const store = createStore<PickerState>(() => ({ visit: null }));

	function goTo(song: Song, beat: Beats): void {
		const found = blockAt(song, beat);
		const last = store.getState().visit;
		// The same block stays the same value, so that what suits it is not ranked again.
		const block =
			last?.song === song && last.block.startBeat === found.startBeat ? last.block : found;
		const { chord } = block;
		const voicingOctave = chord?.voicingOctave ?? DEFAULT_VOICING_OCTAVE;
		store.setState({
			visit: { song, block, picked: chord, chord, voicingOctave, lastChip: null },
		});
	}

	function sound({ block, chord, voicingOctave }: PickerVisit): void {
		if (chord) playback.audition(block, { ...chord, voicingOctave });
	}

	function tryOut(change: Partial<PickerVisit>): void {
		const { song } = editor.store.getState();
		const { visit: before } = store.getState();
		if (!song || !before) return;
		const visit = { ...before, ...(change.chord && { lastChip: null }), ...change };
		sound(visit);
		const tried = withTriedChord(song, visit, temporaryId);
		playback.tryOut(tried.ok ? tried.value : null, visit.block);
		store.setState({ visit });
	}

	function write({ block }: PickerVisit, edit: SongEdit, done?: Notice): boolean {
		if (!editor.apply(edit, done)) return false;
		editor.selectBlock(block.startBeat);
		playback.tryOut(null);
		device.vibrate('confirm');
		return true;
	}

	function confirm(typed?: Chord): boolean {
		const { visit } = store.getState();
		const chord = typed ?? visit?.chord;
		if (!visit || !chord) return false;
		return write(visit, (song, newId) => withTriedChord(song, { ...visit, chord }, newId));
	}

	return {
		store,
		confirm,
		begin: () => {
			const { song, selectedBeat } = editor.store.getState();
			if (song) goTo(song, selectedBeat ?? 0);
		},
		end: () => playback.tryOut(null),
		pick: (chord) => tryOut({ picked: chord, chord }),
		toggle: (tone) => {
			const { visit } = store.getState();
			const change = visit && afterChip(visit, tone);
			if (change) tryOut(change);
		},
		adjust: tryOut,
		hear: (chord) => {
			const { visit } = store.getState();
			if (visit) sound({ ...visit, chord });
		},
		playIntoBlock: () => {
			const { visit } = store.getState();
			if (!visit) return;
			const barBefore = Math.max(0, barAt(visit.song, visit.block.startBeat) - 1);
			playback.play(barBefore * barBeats(visit.song));
		},
		keep: () => {
			const { visit } = store.getState();
			if (!visit?.chord || !isTrying(visit)) return;
			const { song, block, chord } = visit;
			const message = `Kept ${chordSymbol(chord, keyOf(song))} in bar ${barAt(song, block.startBeat) + 1}.`;
			write(visit, (open, newId) => withTriedChord(open, visit, newId), {
				message,
				action: editor.undoAction,
			});
		},
		advance: () => {
			const { song } = editor.store.getState();
			const { visit } = store.getState();
			if (!song || !visit) return false;
			const beat = endOf(visit.block);
			const grown = growTo(song, beat + MIN_CHORD_BEATS, temporaryId);
			if (!grown.ok) return false;
			if (grown.value === song) editor.selectBlock(beat);
			goTo(grown.value, beat);
			return true;
		},
		fill: (sheet) => {
			const { visit } = store.getState();
			if (!visit) return false;
			return write(visit, (song, newId) =>
				pasteSheet(song, visit.block.startBeat, sheet, newId),
			);
		},
	};
}
