import { blockAt } from '@domain/song/blocks';
import { appendChord, spanAfterLastChord } from '@domain/song/edits/chord-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { keyOn, renameKey } from '@domain/song/real-key';
import { keyOf, spanOfBar, type Song } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { diatonicTriads } from '@domain/theory/diatonic';
import type { Beats, PitchClass } from '@domain/units';
import type { Device } from '../ports/device';
import type { Editor } from './editor';
import type { Playback } from './playback';

/** The Editor's one-touch actions that sound. Each starts its sound before the screen redraws. */
export interface AudibleEdits {
	/** Selects the block at a beat, and sounds its chord. */
	selectBlock(beat: Beats): void;
	/** Adds a chord after the last. A band that is playing goes there. False if it was refused. */
	appendChord(chord: Chord): boolean;
	/** Moves the song to another key, and sounds that key's home chord. */
	transpose(root: PitchClass): void;
	/** Keeps the notes and gives them another home, whose chord it sounds. */
	renameKey(root: PitchClass): void;
}

interface AudibleEditsNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply' | 'selectBlock'>;
	readonly playback: Pick<Playback, 'audition' | 'isPlaying' | 'play'>;
	readonly device: Pick<Device, 'vibrate'>;
}

export function createAudibleEdits({ editor, playback, device }: AudibleEditsNeeds): AudibleEdits {
	function changeKey(change: (song: Song) => Song): void {
		const { song } = editor.store.getState();
		if (!song) return;
		const changed = change(song);
		playback.audition(spanOfBar(song, 0), diatonicTriads(keyOf(changed))[0]);
		editor.apply(() => changed);
	}

	return {
		selectBlock: (beat) => {
			const { song } = editor.store.getState();
			if (!song) return;
			const block = blockAt(song, beat);
			if (block.chord) playback.audition(block, block.chord);
			editor.selectBlock(block.startBeat);
		},
		appendChord: (chord) => {
			const { song } = editor.store.getState();
			if (!song) return false;
			const span = spanAfterLastChord(song);
			playback.audition(span, chord);
			if (!editor.apply((current, newId) => appendChord(current, chord, newId))) return false;
			if (playback.isPlaying()) playback.play(span.startBeat);
			device.vibrate('confirm');
			return true;
		},
		transpose: (root) => changeKey((song) => transposeSong(song, root)),
		renameKey: (root) => changeKey((song) => renameKey(song, keyOn(song, root))),
	};
}
