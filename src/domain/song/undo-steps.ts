import equal from 'fast-deep-equal';
import { firstChangedBar } from './changed-bars';
import { loopAfterSplice, loopBars, setLoop } from './loop';
import type { Song } from './song';

/** These are saved with a song, but say how the user is working on it, so Undo leaves them be. */
function workingState(song: Song): Partial<Song> {
	const { loopOn, loopStartBeat, loopEndBeat, capo, keyHintDismissed } = song;
	return { loopOn, loopStartBeat, loopEndBeat, capo, keyHintDismissed };
}

/** Whether two versions differ in anything that Undo would take back. */
export function isUndoStep(before: Song, after: Song): boolean {
	return !equal({ ...before, ...workingState(after) }, after);
}

/** Whether both are worth keeping. A loop that was moved or turned on makes no second song. */
export function versionsDiffer(song: Song, other: Song): boolean {
	return isUndoStep(song, { ...other, updatedAt: song.updatedAt });
}

/** Another version of a song under the current loop, which stays on its own bars where it can. */
export function restoreVersion(current: Song, version: Song): Song {
	const growth = version.bars - current.bars;
	const loop =
		growth === 0
			? loopBars(current)
			: loopAfterSplice(current, firstChangedBar(current, version), growth);
	return setLoop({ ...version, ...workingState(current) }, loop);
}
