import { nextChords } from '@domain/harmony/next-chords';
import { success, type Result } from '@domain/result';
import { keyOf } from '@domain/song/song';
import { askedSong, type SongQuestion } from '../asked-song';
import { chordAnswer } from '../probe-format';

export function answer(question: SongQuestion): Result<object> {
	const song = askedSong(question);
	return success({ chords: nextChords(song).map((chord) => chordAnswer(chord, keyOf(song))) });
}
