import { setLoop, setLoopOn } from '@domain/song/loop';
import { barBeats, songBeats, type Levels, type Song } from '@domain/song/song';
import type { Performance } from '../ports/audio-engine';
import { createScheduler } from '../transport/scheduler';

/** The whole song, some times over, as the transport would play it with the metronome off. */
export function songPerformance(song: Song, levels: Levels, times: number): Performance {
	const beats = times * songBeats(song);
	const passage = {
		song: setLoopOn(setLoop(song, { fromBar: 0, toBar: song.bars }), times > 1),
		// The very last bar must not lead back to the first.
		loopsFor: beats - barBeats(song),
		startTime: 0,
	};
	return {
		seconds: (beats * 60) / song.tempo,
		levels,
		begin: (player) => createScheduler(player, passage, levels, () => false).tick,
	};
}
