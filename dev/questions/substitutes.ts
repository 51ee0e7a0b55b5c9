import { placeOf } from '@domain/harmony/place';
import { substitutes } from '@domain/harmony/substitutes';
import { success, type Result } from '@domain/result';
import { temporaryId } from '@domain/song/create-song';
import { shifted } from '@domain/song/spans';
import { METERS } from '@domain/theory/meter';
import { askedMelody } from '../asked-melody';
import { askedGenreBand } from '../asked-song';
import { keyFields, plainSong } from '../plain-song';
import { askedChart, askedChord, askedKey, chordAnswer } from '../probe-format';
import { withTake } from '../with-take';

type Question = Partial<Record<'key' | 'chord' | 'prev' | 'next' | 'melody' | 'genre', unknown>>;

export function answer(question: Question): Result<object> {
	const key = askedKey(question.key);
	const beats = METERS['4/4'].barBeats;
	// Read as charts, so that a neighbour may be a rest.
	const [before, after] = [question.prev, question.next].map((text) => {
		const chord = text ? askedChart(text, key)[0].chord : null;
		return chord ? [{ chord, beats }] : [];
	});
	// The song opens with an empty bar, since a note may be held over from the bar before.
	const leadIn = [{ chord: null, beats }, ...before];
	const chart = [...leadIn, { chord: askedChord(question.chord, key), beats }, ...after];
	const song = withTake(
		plainSong(chart, { ...keyFields(key), band: askedGenreBand(question.genre) }),
		shifted(askedMelody(question.melody, -beats), leadIn.length * beats),
		temporaryId,
	);
	const chords = substitutes(placeOf(song, song.chords[before.length])).map(
		({ chord, label, clash }) => ({ ...chordAnswer(chord, key), label, clash }),
	);
	return success({ chords });
}
