import { nextChords } from '@domain/harmony/next-chords';
import { success, type Result } from '@domain/result';
import { askedChart, askedKey, chordAnswer } from '../probe-format';
import { plainSong } from '../plain-song';

export function answer(question: { key?: unknown; text?: unknown }): Result<object> {
	const key = askedKey(question.key);
	const isEmpty = String(question.text ?? '').trim() === '';
	const song = plainSong(key, isEmpty ? [] : askedChart(question.text, key));
	return success({ chords: nextChords(song).map((chord) => chordAnswer(chord, key)) });
}
