import { placeOf } from '@domain/harmony/place';
import { substitutes } from '@domain/harmony/substitutes';
import { success, type Result } from '@domain/result';
import { temporaryId } from '@domain/song/create-song';
import { METERS } from '@domain/theory/meter';
import { askedMelody } from '../asked-melody';
import { keyFields, plainSong } from '../plain-song';
import { askedChart, askedChord, askedKey, chordAnswer } from '../probe-format';
import { withTake } from '../with-take';

type Question = Partial<Record<'key' | 'chord' | 'prev' | 'next' | 'melody', unknown>>;

export function answer(question: Question): Result<object> {
	const key = askedKey(question.key);
	const bar = { chord: askedChord(question.chord, key), beats: METERS['4/4'].barBeats };
	// A note may be held over from the bar before.
	const melody = askedMelody(question.melody, -bar.beats);
	const song = withTake(plainSong([bar], keyFields(key)), melody, temporaryId);
	// Read as charts, so that a neighbour may be a rest.
	const [previous, next] = [question.prev, question.next].map((text) =>
		text ? askedChart(text, key)[0].chord : null,
	);
	const chords = substitutes({ ...placeOf(song, song.chords[0]), previous, next }).map(
		({ chord, label, clash }) => ({ ...chordAnswer(chord, key), label, clash }),
	);
	return success({ chords });
}
