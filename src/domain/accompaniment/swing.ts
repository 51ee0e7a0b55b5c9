import { bandAt } from '../song/band';
import type { Swing } from '../song/recording/quantize';
import { barAt, type Song } from '../song/song';
import type { Beats } from '../units';
import { patternById } from './patterns/pattern-library';

/** A bar swings when its drums do. */
export function swingAt(song: Song, beat: Beats): Swing {
	const { drums } = bandAt(song, barAt(song, beat));
	return (drums === null ? null : patternById(drums).swing) ?? 'straight';
}
