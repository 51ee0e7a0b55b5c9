import { success, type Result } from '@domain/result';
import { askedChart, askedKey, chartAnswer } from '../probe-format';

export function answer(question: { key?: unknown; text?: unknown }): Result<object> {
	const key = askedKey(question.key);
	return success({ chords: chartAnswer(askedChart(question.text, key), key) });
}
