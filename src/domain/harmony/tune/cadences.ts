import { memoise } from '../../memoise';
import { range } from '../../numbers';
import { endOf, PHRASE_BARS } from '../../song/song';
import { rootInterval, type Chord } from '../../theory/chord';
import { isBuiltOn } from '../../theory/chord-shape';
import { METERS } from '../../theory/meter';
import { TONE } from '../../theory/quality';
import { chordRole } from '../../theory/role';
import type { PitchClass } from '../../units';
import { legatoNotes, slotBeats, type Tune } from './tune-clues';

/** In the units of a chord's chance, so 1 outweighs anything that the tune alone suggests. */
const CLOSE = 1;
const WAY_IN = 0.4;
const PAUSE = 0.2;
const OPENING = 0.2;
/** The bar of a pickup is mostly heard before the tune, and has to set the key. */
const LEAD_IN = 1;

/** A note on which the tune comes to rest. */
interface Arrival {
	readonly slot: number;
	readonly note: PitchClass;
	readonly isLast: boolean;
}

/** Each phrase's last long note, and the tune's last note if it is long or the tonic. */
export function arrivals(tune: Tune): Arrival[] {
	const { notes, bars, firstBar, timeSig } = tune;
	const { barBeats } = METERS[timeSig];
	const held = legatoNotes(tune)
		.map((note, index) => ({ ...note, isLast: index === notes.length - 1 }))
		.filter(
			({ lengthBeats, pitch, isLast }) =>
				lengthBeats >= 0.45 * barBeats || (isLast && pitch % 12 === tune.key.root),
		);
	const inner = range(1, Math.ceil((bars - firstBar) / PHRASE_BARS)).flatMap((phrase) => {
		const end = (firstBar + phrase * PHRASE_BARS) * barBeats;
		const late = held.filter((note) => note.startBeat < end && endOf(note) > end - barBeats);
		return late.slice(-1).filter(({ isLast }) => !isLast);
	});
	return [...inner, ...held.filter(({ isLast }) => isLast)].map(
		({ startBeat, pitch, isLast }) => ({
			// A note that comes an eighth early belongs to the chord that it runs into.
			slot: Math.floor(Math.min(startBeat + 0.5, bars * barBeats - 0.5) / slotBeats(timeSig)),
			note: pitch % 12,
			isLast,
		}),
	);
}

/** What a chord gains in a slot by opening at home, pausing there or on a pull, or closing the tune. */
export function cadenceGain(tune: Tune): (slot: number, chord: Chord) => number {
	const { key } = tune;
	const stops = arrivals(tune);
	const close = stops.find(({ isLast, note }) => isLast && note === key.root);
	const firstSlot = tune.firstBar * METERS[tune.timeSig].strongBeats.length;
	const roleOf = memoise((chord: Chord) => chordRole(chord, key));
	return (slot, chord) => {
		const degree = rootInterval(key, chord);
		const isHome = degree === TONE.root && roleOf(chord) === 'home';
		const pulls = roleOf(chord) === 'pull' && isBuiltOn(chord, 'maj');
		if (close && slot >= close.slot) return isHome ? CLOSE : 0;
		if (close && slot === close.slot - 1)
			return pulls ? WAY_IN : (WAY_IN / 2) * Number(degree === TONE.fourth);
		if (slot < firstSlot) return isHome ? LEAD_IN : 0;
		if (slot === firstSlot) return isHome ? OPENING : 0;
		const stop = (isHome || pulls) && stops.find((each) => each.slot === slot);
		return stop ? PAUSE * (stop.isLast ? 2 : 1) : 0;
	};
}
