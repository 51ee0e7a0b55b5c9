import { genreBand, GENRES } from '@domain/accompaniment/patterns/pattern-library';
import { blocksIn } from '@domain/song/blocks';
import { temporaryId, type SongDraft } from '@domain/song/create-song';
import { keyOf, songSpan, type Band, type Song } from '@domain/song/song';
import { TIME_SIGS, type TimeSig } from '@domain/theory/meter';
import { askedMelody } from './asked-melody';
import { keyFields, plainSong } from './plain-song';
import { askedKey, askedSheet, chartAnswer } from './probe-format';
import { withTake } from './with-take';

export type SongQuestion = Partial<
	Record<'key' | 'text' | 'timeSig' | 'genre' | 'melody', unknown>
>;

/** The default band of a question's `genre`, which is pop where none is given. */
export function askedGenreBand(field: unknown, timeSig: TimeSig = '4/4'): Band {
	const genre = GENRES.find(({ id }) => id === (field ?? GENRES[0].id));
	if (!genre)
		throw new Error(`The genre must be one of ${GENRES.map(({ id }) => id).join(', ')}.`);
	return genreBand(genre.id, timeSig);
}

export function askedTimeSig(field: unknown): TimeSig {
	const timeSig = TIME_SIGS.find((each) => each === (field ?? '4/4'));
	if (!timeSig) throw new Error(`The time signature must be one of ${TIME_SIGS.join(', ')}.`);
	return timeSig;
}

/** The song that a question describes. With no `text` it has no chords. */
export function askedSong(question: SongQuestion, fields: Partial<SongDraft> = {}): Song {
	const key = askedKey(question.key);
	const timeSig = askedTimeSig(question.timeSig);
	const isEmpty = String(question.text ?? '').trim() === '';
	const song = plainSong([], {
		...keyFields(key),
		...(!isEmpty && askedSheet(question.text, key, timeSig)),
		band: askedGenreBand(question.genre, timeSig),
		timeSig,
		...fields,
	});
	return withTake(song, askedMelody(question.melody), temporaryId);
}

/** A song's chords and rests, with their beats. */
export function laneAnswer(song: Song): object[] {
	const chart = blocksIn(song, songSpan(song)).map(({ chord, lengthBeats }) => ({
		chord,
		beats: lengthBeats,
	}));
	return chartAnswer(chart, keyOf(song));
}
