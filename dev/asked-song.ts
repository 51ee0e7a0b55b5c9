import { genreBand, GENRES } from '@domain/accompaniment/patterns/pattern-library';
import { temporaryId, type SongDraft } from '@domain/song/create-song';
import type { Band, Song } from '@domain/song/song';
import type { TimeSig } from '@domain/theory/meter';
import { askedMelody } from './asked-melody';
import { keyFields, plainSong } from './plain-song';
import { askedKey, askedSheet } from './probe-format';
import { withTake } from './with-take';

export type SongQuestion = Partial<Record<'key' | 'text' | 'genre' | 'melody', unknown>>;

/** The default band of a question's `genre`, which is pop where none is given. */
export function askedGenreBand(field: unknown, timeSig: TimeSig = '4/4'): Band {
	const genre = GENRES.find(({ id }) => id === (field ?? GENRES[0].id));
	if (!genre)
		throw new Error(`The genre must be one of ${GENRES.map(({ id }) => id).join(', ')}.`);
	return genreBand(genre.id, timeSig);
}

/** The song that a question describes. With no `text` it has no chords. */
export function askedSong(question: SongQuestion, fields: Partial<SongDraft> = {}): Song {
	const key = askedKey(question.key);
	const isEmpty = String(question.text ?? '').trim() === '';
	const song = plainSong([], {
		...keyFields(key),
		...(!isEmpty && askedSheet(question.text, key, fields.timeSig)),
		band: askedGenreBand(question.genre, fields.timeSig),
		...fields,
	});
	return withTake(song, askedMelody(question.melody), temporaryId);
}
