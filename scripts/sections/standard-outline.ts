// The jazz charts name no sections, so each eight bars is given a part by its place in the tune.
import { askedKey } from '@/dev/probe-format';
import { plainKeyOf } from '@domain/form/into-scale';
import { mean, range } from '@domain/numbers';
import type { SectionKind } from '@domain/song/sections/section-kind';
import { chordOn, type Chord } from '@domain/theory/chord';
import { TONE } from '@domain/theory/quality';
import type { Semitones } from '@domain/units';
import type { JazzChart } from '../corpus/lessons';
import type { Halves, Outline } from './outline';

const HALF_BAR_BEATS = 2;
const STRAIN_HALVES = 16;

function seventhChord(root: Semitones, tones: readonly Semitones[]): Chord | null {
	const has = (tone: Semitones): boolean => tones.includes(tone);
	if (!has(TONE.minorThird)) return chordOn(root, has(TONE.minorSeventh) ? '7' : 'maj7');
	if (!has(TONE.flatFifth)) return chordOn(root, 'm7');
	return has(TONE.minorSeventh) ? chordOn(root, 'm7b5') : null;
}

function isRepeat(strain: Halves, first: Halves): boolean {
	return mean(strain.map((chord, half) => Number(chord?.root === first[half]?.root))) > 0.6;
}

/** The B of AABA is a bridge. Any other strain is the tune, which is sung and soloed over. */
function kindsOf(strains: readonly Halves[], place: number): SectionKind[] {
	const letters = strains.map((strain) => (isRepeat(strain, strains[0]) ? 'A' : 'B')).join('');
	if (letters.startsWith('AAB') && place === 2) return ['Bridge', 'Pre-chorus'];
	const tune: SectionKind[] = ['Chorus', 'Solo', 'Intro'];
	if (place === strains.length - 1) return [...tune, 'Ending'];
	return letters[place] === 'A' ? [...tune, 'Verse'] : ['Pre-chorus'];
}

export function standardOutline(chart: JazzChart): Outline {
	const key = askedKey(chart.key);
	const halves: (Chord | null)[] = [];
	let beat = 0;
	for (const [beats, root, tones] of chart.chords) {
		beat += beats;
		const chord =
			root === null || beats < HALF_BAR_BEATS ? null : seventhChord(root - key.root, tones);
		while (halves.length * HALF_BAR_BEATS < Math.round(beat)) halves.push(chord);
	}
	const strains = range(0, Math.ceil(halves.length / STRAIN_HALVES)).map((place) =>
		halves.slice(place * STRAIN_HALVES, (place + 1) * STRAIN_HALVES),
	);
	const isInFour =
		chart.chords.filter(([beats]) => beats % 3 === 0).length < chart.chords.length / 2;
	const sections = strains.map((strain, place) => ({
		kinds: kindsOf(strains, place),
		halves: strain,
	}));
	return { style: 'jazz', mode: plainKeyOf(key).scale, sections: isInFour ? sections : [] };
}
