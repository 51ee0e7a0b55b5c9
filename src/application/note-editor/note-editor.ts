import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { chordAt } from '@domain/song/blocks';
import { cycleTo } from '@domain/song/edits/bar-edits';
import { moveMelodyByOctave } from '@domain/song/edits/melody-edits';
import { allRows, noteRows, pitchNear } from '@domain/song/note-rows';
import { barAt, keyOf, oneBar, PHRASE_BARS } from '@domain/song/song';
import type { Beats, Pitch } from '@domain/units';
import type { InHand } from '../editor/in-hand';
import { tellIfMelodyIsOff } from '../editor/melody-off';
import type { Playback } from '../editor/playback';
import type { Notices } from '../notices';
import { createNoteTouches, type NoteTouches, type NoteTouchesNeeds } from './note-touches';
import { createNoteWriter, type NoteSelection, type NoteWriterNeeds } from './note-writer';

export interface NoteEditorState {
	readonly isOpen: boolean;
	/** From the top down. A row stays when its last note leaves, so none moves under a finger. */
	readonly rows: readonly Pitch[];
}

/** Writing the open song's melody by tapping. The notes added in one visit form one take. */
export interface NoteEditorService extends NoteTouches {
	readonly store: StoreApi<NoteEditorState>;
	readonly selection: StoreApi<NoteSelection>;
	open(bar: number): void;
	close(): void;
	/** Sounds the chord at a beat, takes the playhead to its bar and lets go of the selected note. */
	goTo(beat: Beats): void;
	deleteNote(): void;
	showAllRows(): void;
	moveByOctave(direction: 1 | -1): void;
	/** Room for more of the tune: the chords and the band come round again. */
	addPhrase(): void;
}

type NoteEditorNeeds = NoteWriterNeeds &
	NoteTouchesNeeds & {
		readonly inHand: Pick<InHand, 'bar' | 'moveTo' | 'show'>;
		readonly notices: Pick<Notices, 'show' | 'dismiss'>;
		readonly playback: Pick<Playback, 'isPlaying' | 'audition'>;
	};

const CLOSED: NoteEditorState = { isOpen: false, rows: [] };

export function createNoteEditor(needs: NoteEditorNeeds): NoteEditorService {
	const { editor, inHand, liveKeys, notices, playback } = needs;
	const store = createStore(() => CLOSED);
	const writer = createNoteWriter(needs);
	const show = (bar: number): void => inHand.show(oneBar(bar));

	editor.store.subscribe(({ song }, { song: before }) => {
		const { isOpen, rows: shown } = store.getState();
		if (!isOpen || song === before) return;
		if (!song || song.id !== before?.id) return store.setState(CLOSED);
		const kept = shallow(keyOf(song), keyOf(before)) ? shown : [];
		const rows = [...new Set([...kept, ...noteRows(song)])].sort((a, b) => b - a);
		if (!shallow<readonly Pitch[]>(rows, shown)) store.setState({ rows });
	});

	return {
		...createNoteTouches(needs, writer, () => store.getState().rows),
		store,
		selection: writer.store,
		open: (bar) => {
			const { song } = editor.store.getState();
			if (!song) return;
			notices.dismiss();
			tellIfMelodyIsOff(needs);
			writer.startTake();
			if (playback.isPlaying()) show(bar);
			else inHand.moveTo(bar);
			store.setState({ isOpen: true, rows: noteRows(song) });
		},
		close: () => {
			show(inHand.bar());
			store.setState(CLOSED);
		},
		goTo: (beat) => {
			const { song } = editor.store.getState();
			if (!song) return;
			const chord = chordAt(song, beat);
			if (chord) playback.audition(chord, chord);
			writer.select(null);
			inHand.moveTo(barAt(song, beat));
		},
		deleteNote: writer.remove,
		showAllRows: () => {
			const { song } = editor.store.getState();
			if (song) store.setState({ rows: allRows(song) });
		},
		moveByOctave: (direction) => {
			if (!editor.apply((song) => moveMelodyByOctave(song, direction))) return;
			const { song } = editor.store.getState();
			if (song && !playback.isPlaying()) liveKeys.sound(pitchNear(song, inHand.beat()));
			show(inHand.bar());
		},
		addPhrase: () =>
			editor.apply((song, newId) => cycleTo(song, song.bars + PHRASE_BARS, newId)),
	};
}
