import bundled from '../../../assets/data/fingerings.json';
import { memoise } from '../memoise';
import { chordId, chordOn, type Chord } from '../theory/chord';
import { nearestQuality } from '../theory/nearest-quality';
import { hasTones, QUALITIES, soundedIntervals } from '../theory/quality';
import { readFingering, type Fingering, type FrettedInstrument } from './fingering';
import { candidateOf, firstMatch } from './matching';

export interface ChordFingering extends Fingering {
	/** What it plays instead, where the chord itself has no shape. */
	readonly simpler: Chord | null;
}

/** The table is read when its instrument is first shown. */
const fingeringsOn = memoise((instrument: FrettedInstrument) => {
	const candidates = bundled[instrument].map((text) =>
		candidateOf(readFingering(text), instrument),
	);

	function nearestSimpler({ root, quality }: Chord): ChordFingering {
		const choices = QUALITIES.flatMap((inner) => {
			if (!hasTones(quality, ...inner.intervals)) return [];
			const simpler = chordOn(root, inner.name);
			const fingering = firstMatch(simpler, instrument, candidates);
			return fingering ? { inner, shown: { ...fingering, simpler } } : [];
		});
		const qualities = choices.map(({ inner }) => inner);
		return choices[qualities.indexOf(nearestQuality(soundedIntervals(quality), qualities))]
			.shown;
	}

	return memoise((chord: Chord): ChordFingering => {
		const own = firstMatch(chord, instrument, candidates);
		return own ? { ...own, simpler: null } : nearestSimpler(chord);
	}, chordId);
});

/**
 * The easiest shape of a chord. Failing one, the slash bass is left to the band, and then the
 * notes that matter least, so a shape never sounds a note outside the chord.
 */
export function chordFingering(chord: Chord, instrument: FrettedInstrument): ChordFingering {
	return fingeringsOn(instrument)(chord);
}
