import {
	adjacentEdge,
	cellAt,
	noteUnder,
	nudgeToward,
	type NoteDirection,
} from '@domain/accompaniment/note-cells';
import { pitchNear } from '@domain/song/note-rows';
import { endOf, songBeats, type MelodyNote, type Song } from '@domain/song/song';
import type { Beats, Pitch } from '@domain/units';
import type { Editor } from '../editor/editor';
import type { InHand } from '../editor/in-hand';
import type { LiveKeys } from '../performance/live-keys';
import type { SettingsService } from '../settings';
import type { Transport } from '../transport/transport';
import type { NoteWriter } from './note-writer';

/** What a finger or a button does to a note. Each starts its sound before the screen redraws. */
export interface NoteTouches {
	/** Selects the note there, or adds one. */
	tap(beat: Beats, pitch: Pitch): void;
	select(note: MelodyNote): void;
	/** Adds a note without aiming: after the selected one, or else in the bar in hand. */
	addNext(): void;
	nudge(direction: NoteDirection): void;
	lengthen(direction: 1 | -1): void;
	moveTo(startBeat: Beats, pitch: Pitch): void;
	stretchTo(endBeat: Beats): void;
}

export interface NoteTouchesNeeds {
	readonly editor: Pick<Editor, 'store'>;
	readonly settings: Pick<SettingsService, 'store'>;
	readonly inHand: Pick<InHand, 'beat'>;
	readonly liveKeys: Pick<LiveKeys, 'sound'>;
	readonly transport: Pick<Transport, 'topUp'>;
}

export function createNoteTouches(
	{ editor, settings, inHand, liveKeys, transport }: NoteTouchesNeeds,
	writer: NoteWriter,
	rows: () => readonly Pitch[],
): NoteTouches {
	function sound(pitch: Pitch): void {
		liveKeys.sound(pitch);
		transport.topUp();
	}

	function withSelected(act: (song: Song, note: MelodyNote) => void): void {
		const { song } = editor.store.getState();
		const note = writer.selected();
		if (song && note) act(song, note);
	}

	function tap(beat: Beats, pitch: Pitch): void {
		const { song } = editor.store.getState();
		if (!song) return;
		const { startBeat } = cellAt(song, beat);
		if (startBeat < 0 || startBeat >= songBeats(song)) return;
		sound(pitch);
		const note = noteUnder(song, beat, pitch);
		if (note) writer.select(note.id);
		else writer.add(startBeat, pitch);
	}

	return {
		tap,
		select: (note) => {
			sound(note.pitch);
			if (note.id !== writer.selected()?.id) writer.select(note.id);
		},
		addNext: () => {
			const { song } = editor.store.getState();
			const last = writer.selected();
			if (!song) return;
			if (last) tap(adjacentEdge(song, adjacentEdge(song, endOf(last), -1), 1), last.pitch);
			else tap(inHand.beat(), pitchNear(song, inHand.beat()));
		},
		nudge: (direction) =>
			withSelected((song, note) => {
				const grid = settings.store.getState().quantize;
				const nudge = nudgeToward(song, note, direction, { grid, rows: rows() });
				sound(note.pitch + (nudge.semitones ?? 0));
				writer.move(nudge);
			}),
		lengthen: (direction) =>
			withSelected((song, note) => writer.setEnd(adjacentEdge(song, endOf(note), direction))),
		moveTo: (startBeat, pitch) =>
			withSelected((_song, note) => {
				if (pitch !== note.pitch) sound(pitch);
				writer.move({ beats: startBeat - note.startBeat, semitones: pitch - note.pitch });
			}),
		stretchTo: (endBeat) =>
			withSelected((_song, note) => endBeat !== endOf(note) && writer.setEnd(endBeat)),
	};
}
