import { nextChords } from '@domain/harmony/next-chords';
import { success, type Result } from '@domain/result';
import { keyFields, plainSong } from '../plain-song';
import { askedKey, askedSheet, chordAnswer } from '../probe-format';

export function answer(question: { key?: unknown; text?: unknown }): Result<object> {
	const key = askedKey(question.key);
	const isEmpty = String(question.text ?? '').trim() === '';
	const song = plainSong([], {
		...keyFields(key),
		...(!isEmpty && askedSheet(question.text, key)),
	});
	return success({ chords: nextChords(song).map((chord) => chordAnswer(chord, key)) });
}
