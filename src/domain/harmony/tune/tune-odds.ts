import { mean } from '../../numbers';
import { barsOfSpan } from '../../song/bar-range';
import { melodyText } from '../../song/sections/likeness';
import { barBeats, endOf, keyOf, PHRASE_BARS, type Song, type Span } from '../../song/song';
import { notesIn } from '../../song/spans';
import type { Chord } from '../../theory/chord';
import { sameTriad } from '../../theory/chord-shape';
import { alikeSpans } from '../position';
import { triadsOf } from './harmonize';
import { bundledChances, tuneIn } from './song-tune';
import { slotBeats } from './tune-clues';

/** Also the chance of a chord that is no major or minor triad. */
const LEAST_CHANCE = 0.005;

/** In log odds, how well a chord suits the tune over a span and its repeats. Null where there is none. */
export function tuneOdds(song: Song, span: Span): ((chord: Chord) => number) | null {
	const sung = alikeSpans(song, span).filter((each) => notesIn(song, each).length > 0);
	if (sung.length === 0) return null;
	const different = new Map(sung.map((each) => [melodyText(song, barsOfSpan(song, each)), each]));
	const rows = [...different.values()].flatMap((each) => {
		const bars = barsOfSpan(song, each);
		const fromBar = bars.fromBar - (bars.fromBar % PHRASE_BARS);
		const tune = tuneIn(song, { fromBar, toBar: Math.max(bars.toBar, fromBar + PHRASE_BARS) });
		const slotAt = (beat: number): number =>
			(beat - fromBar * barBeats(song)) / slotBeats(song.timeSig);
		return bundledChances(tune).slice(
			Math.floor(slotAt(each.startBeat)),
			Math.ceil(slotAt(endOf(each))),
		);
	});
	const triads = triadsOf(keyOf(song));
	return (chord) => {
		const index = triads.findIndex((triad) => sameTriad(triad, chord));
		return mean(rows.map((row) => Math.log(LEAST_CHANCE + (row[index] ?? 0))));
	};
}
