// Reads one entry of the library's text files. docs/adding-content.md describes the form.
import { modulo } from '@domain/numbers';
import type { Progression, ProgressionDegree } from '@domain/song/progressions/progression';
import type { ProgressionStyle } from '@domain/song/progressions/progression-style';
import { chordOn, type ChartEntry } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { TIME_SIGS } from '@domain/theory/meter';
import { chordNumeral } from '@domain/theory/naming/numeral';
import { TONE } from '@domain/theory/quality';
import { readChart } from '@domain/theory/typing/chart-reader';
import { z } from 'zod/v3';
import { readKey } from '@domain/theory/typing/key-reader';

export interface Entry {
	readonly progression: Progression;
	/** Its place among the best known, counted from 1. */
	readonly rank?: number;
}

const MAX_PROGRESSION_BARS = 16;
const ENTRY = /^(.+) \[([a-z0-9-]+)\]\n([^,:]+)(?:, (.+?))?: (.+)\n(.+)((?:\n\w+: .+)*)$/;

const OPTIONS = z
	.object({
		also: z.string().transform((names) => names.split(', ')),
		genre: z.string(),
		tempo: z.coerce.number().int(),
		rank: z.coerce.number().int(),
	})
	.partial()
	.strict();

function toDegree({ chord, beats }: ChartEntry, key: Key): ProgressionDegree {
	if (chord === null) throw new Error('A progression holds no rests.');
	const { degree } = chordNumeral(chord, key);
	if (chord.bass === null) return { degree, quality: chord.quality, beats };

	// A major third in the bass leads upward, as a diminished chord's root does: #4, not b5.
	const leadsUp = modulo(chord.bass - chord.root, 12) === TONE.majorThird;
	const bass = chordNumeral(chordOn(chord.bass, leadsUp ? 'dim' : 'm'), key).degree;
	return { degree, quality: chord.quality, beats, bass };
}

export function readEntry(text: string, style: ProgressionStyle): Entry {
	const refuse = (reason: string): Error => new Error(`${reason}\n${text}`);
	const match = ENTRY.exec(text);
	if (!match) throw refuse('Expected "Name [id]", "Key: chords" and a description.');
	const [, name, id, keyText, timeSigText = '4/4', chords, about, optionLines] = match;

	const key = readKey(keyText);
	if (!key.ok) throw refuse(key.message);
	const timeSig = TIME_SIGS.find((known) => known === timeSigText);
	if (!timeSig) throw refuse(`The time signature is one of ${TIME_SIGS.join(', ')}.`);
	const chart = readChart(chords, key.value, timeSig, MAX_PROGRESSION_BARS);
	if (!chart.ok) throw refuse(chart.message);
	const pairs = [...optionLines.matchAll(/(\w+): (.+)/g)].map((pair) => pair.slice(1));
	const options = OPTIONS.safeParse(Object.fromEntries(pairs));
	if (!options.success) throw refuse(options.error.issues[0].message);

	const { also = [], rank, ...presets } = options.data;
	return {
		rank,
		progression: {
			id,
			name,
			style,
			about,
			defaultScaleType: key.value.scale,
			timeSig,
			degrees: chart.value.map((entry) => toDegree(entry, key.value)),
			...presets,
			alsoCalled: also,
			moods: [],
			heardIn: [],
		},
	};
}
