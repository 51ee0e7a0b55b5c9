import { NO_BAND } from '@domain/song/band';
import { createSong, type SongDraft } from '@domain/song/create-song';
import { DEFAULT_TEMPO, type Song } from '@domain/song/song';
import type { ChartEntry } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { seededRandom } from './seeded-random';

export const PLAIN_DRAFT: SongDraft = {
	title: 'Test',
	keyRoot: 0,
	scaleType: 'major',
	tempo: DEFAULT_TEMPO,
	timeSig: '4/4',
	band: NO_BAND,
};

export function keyFields({ root, scale }: Key): Pick<SongDraft, 'keyRoot' | 'scaleType'> {
	return { keyRoot: root, scaleType: scale };
}

/** Chords in C major and 4/4 with no band, unless the fields say otherwise. */
export function plainSong(chart: readonly ChartEntry[], fields: Partial<SongDraft> = {}): Song {
	return createSong({ ...PLAIN_DRAFT, chart, ...fields }, seededRandom(1).newId, 0);
}
