import { setLoop, setLoopOn } from '@domain/song/loop';
import { allBars, barBeats, songBeats, type Song } from '@domain/song/song';
import { songSeconds } from '@domain/song/tempo';
import type { RenderJob } from '../ports/audio-engine';
import { createScheduler } from '../transport/scheduler';

/** The whole song, some times over, as the transport would play it with the metronome off. */
export function songRenderJob(song: Song, times: number): RenderJob {
	const range = {
		song: setLoopOn(setLoop(song, allBars(song)), times > 1),
		// The very last bar must not lead back to the first.
		loopsFor: times * songBeats(song) - barBeats(song),
		lead: 0,
	};
	return {
		seconds: times * songSeconds(song),
		levels: song.levels,
		begin: (player) => createScheduler(player, range, song.levels, () => false).tick,
	};
}
