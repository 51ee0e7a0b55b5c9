import equal from 'fast-deep-equal';
import { firstChangedBar } from './changed-bars';
import { loopAfterSplice, setLoop } from './loop';
import type { Song } from './song';

function loopOf({ loopOn, loopStartBeat, loopEndBeat }: Song): Partial<Song> {
	return { loopOn, loopStartBeat, loopEndBeat };
}

/** These are saved with a song, but say how the user is working on it, so Undo leaves them be. */
function workingState(song: Song): Partial<Song> {
	const { capo, keyHintDismissed } = song;
	return { ...loopOf(song), capo, keyHintDismissed };
}

/** Whether two versions differ in anything that Undo would take back. */
export function isUndoStep(before: Song, after: Song): boolean {
	return !equal({ ...before, ...workingState(after) }, after);
}

/** Whether both are worth keeping. A loop that was moved or turned on makes no second song. */
export function versionsDiffer(song: Song, other: Song): boolean {
	return isUndoStep(song, { ...other, updatedAt: song.updatedAt });
}

/**
 * Takes a song from one side of an edit to the other. What the edit itself did to the loop goes with
 * it. A loop that the user has set since is kept, on its own bars where it can be.
 */
export function restoreVersion(current: Song, from: Song, to: Song): Song {
	const restored = { ...to, ...workingState(current) };
	if (equal(loopOf(current), loopOf(from))) return { ...restored, ...loopOf(to) };
	const growth = to.bars - current.bars;
	if (growth === 0) return restored;
	// A first new section also puts a heading over bar 1, which has not moved for that.
	const atBar = firstChangedBar({ ...current, sections: [] }, { ...to, sections: [] });
	return setLoop(restored, loopAfterSplice(current, atBar, growth));
}
