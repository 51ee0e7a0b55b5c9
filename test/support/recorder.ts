import { openPlayer } from './player';
import { songAt120 } from './songs';

export const fourBars = songAt120('C G Am F');

/** The app with a song open, and fingers to play its keys in time. */
export async function openRecorder(start = fourBars) {
	const player = await openPlayer(start);
	const { engine, transport, liveKeys, editor, notices, wait } = player;
	/** Waits until this many beats after the count-in. */
	function reach(beat: number) {
		const secondsLeft = () => ((beat - transport.elapsed()!) * 60) / start.tempo;
		wait(secondsLeft() - 0.025);
		engine.advance(secondsLeft());
	}
	function tap(beat: number, pitch = 60, beats = 0.2) {
		reach(beat);
		liveKeys.press(pitch);
		reach(beat + beats);
		liveKeys.release(pitch);
	}
	const song = () => editor.store.getState().song!;
	const starts = () => song().notes.map((note) => note.startBeat);
	const notice = () => notices.store.getState().current;
	return { ...player, recordVisit: player.recorder.visit, reach, tap, song, starts, notice };
}
