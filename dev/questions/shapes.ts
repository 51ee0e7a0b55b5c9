import { chordFingering } from '@domain/fingering/chord-fingering';
import { FRETTED_INSTRUMENTS } from '@domain/fingering/fingering';
import { failure, success, type Result } from '@domain/result';
import { askedChart, askedKey, chartAnswer, chordAnswer } from '../probe-format';

type Question = Partial<Record<'key' | 'text' | 'instrument', unknown>>;

export function answer(question: Question): Result<object> {
	const instrument = FRETTED_INSTRUMENTS.find((name) => name === question.instrument);
	if (!instrument) return failure(`The instrument must be ${FRETTED_INSTRUMENTS.join(' or ')}.`);
	const key = askedKey(question.key);
	const chart = askedChart(question.text, key);
	const chords = chartAnswer(chart, key).map((entry, place) => {
		const { chord } = chart[place];
		if (!chord) return entry;
		const { simpler, ...fingering } = chordFingering(chord, instrument);
		return { ...entry, ...fingering, simpler: simpler && chordAnswer(simpler, key) };
	});
	return success({ chords });
}
