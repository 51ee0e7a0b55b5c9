import { NO_BAND } from '@domain/song/band';
import { createSong, temporaryId } from '@domain/song/create-song';
import { DEFAULT_TEMPO, type Song } from '@domain/song/song';
import type { ChartEntry } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';

/** Chords in 4/4 and nothing else, for the probe's questions about harmony. */
export function plainSong(key: Key, chart: readonly ChartEntry[]): Song {
	return createSong(
		{
			title: 'Probe',
			keyRoot: key.root,
			scaleType: key.scale,
			tempo: DEFAULT_TEMPO,
			timeSig: '4/4',
			band: NO_BAND,
			chart,
		},
		temporaryId,
		0,
	);
}
