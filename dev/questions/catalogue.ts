import { success, type Result } from '@domain/result';
import { catalogue } from '@domain/theory/catalogue/catalogue';
import { askedKey, chordAnswer } from '../probe-format';

export function answer(question: { key?: unknown }): Result<object> {
	const key = askedKey(question.key);
	const chords = catalogue(key).map(({ chord, group }) => ({
		...chordAnswer(chord, key),
		group,
	}));
	return success({ chords });
}
