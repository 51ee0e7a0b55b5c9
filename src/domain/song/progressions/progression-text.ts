import { sameChord } from '../../theory/chord';
import { numeralText, ROMAN_NUMERALS } from '../../theory/naming/numeral';
import { counted } from '../../wording';
import {
	progressionBars,
	progressionChart,
	progressionKey,
	progressionOutline,
	type Progression,
	type FamousRecording,
} from './progression';

/** A bass is a number ("V/7"), because a numeral there would mean a secondary dominant. */
function bassNumber(degree: string): string {
	return degree.replace(
		/[iv]+/i,
		(roman) => `${ROMAN_NUMERALS.indexOf(roman.toUpperCase()) + 1}`,
	);
}

/** "I – V/7 – vi – IV" */
export function progressionNumerals(progression: Progression): string {
	const chart = progressionChart(progression);
	return progressionOutline(progression)
		.map((chord) => {
			const numeral = numeralText(chord, progressionKey(progression));
			const { bass } =
				progression.degrees[chart.findIndex((at) => sameChord(at.chord, chord))];
			return bass === undefined ? numeral : `${numeral}/${bassNumber(bass)}`;
		})
		.join(' – ');
}

/** "Pop · 4 bars", or "Folk · 16 bars · 3/4 · dorian" where it is not in 4/4 and major. */
export function progressionFacts(progression: Progression): string {
	const { style, timeSig, defaultScaleType } = progression;
	return [style, counted(progressionBars(progression), 'bar'), timeSig, defaultScaleType]
		.filter((fact) => fact !== '4/4' && fact !== 'major')
		.join(' · ');
}

/** "Heard in The Rose (Bette Midler), Hold On (Wilson Phillips)" */
export function describeHeardIn(recordings: readonly FamousRecording[]): string {
	return `Heard in ${recordings.map(({ title, artist }) => `${title} (${artist})`).join(', ')}`;
}
