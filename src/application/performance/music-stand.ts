import { blockAt } from '@domain/song/blocks';
import { setLoopOn } from '@domain/song/loop';
import { startingBeat } from '@domain/song/playhead';
import { barAt } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Editor } from '../editor/editor';
import type { Playback } from '../editor/playback';
import type { Transport } from '../transport/transport';
import type { Recorder } from './recorder';

/** The chart that someone plays along from. */
export interface MusicStand {
	/** A band that is playing goes to that bar. In silence the playhead does, and the chord sounds. */
	goTo(beat: Beats): void;
}

interface MusicStandNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply'>;
	readonly transport: Pick<Transport, 'isPlaying'>;
	readonly playback: Pick<Playback, 'isPlaying' | 'seek' | 'audition'>;
	readonly recorder: Pick<Recorder, 'moveToBar'>;
}

export function createMusicStand(needs: MusicStandNeeds): MusicStand {
	const { editor, transport, playback, recorder } = needs;
	return {
		goTo: (beat) => {
			const { song } = editor.store.getState();
			if (!song) return;
			if (startingBeat(song, beat) !== beat)
				editor.apply((open) => setLoopOn(open, false), { message: 'The loop is off now.' });
			if (transport.isPlaying('jam') || playback.isPlaying())
				return recorder.moveToBar(barAt(song, beat));
			const block = blockAt(song, beat);
			if (block.chord) playback.audition(block, block.chord);
			playback.seek(beat);
		},
	};
}
