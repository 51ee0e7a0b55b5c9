import { songVersions } from '@domain/harmony/versions/versions';
import { failure, success, type Result } from '@domain/result';
import { allBars, barBeats, MAX_BARS } from '@domain/song/song';
import { askedSong, askedTimeSig, laneAnswer, type SongQuestion } from '../asked-song';

export function answer(question: SongQuestion & { bars?: unknown }): Result<object> {
	const { bars } = question;
	if (typeof bars !== 'number' || !Number.isInteger(bars) || bars < 1 || bars > MAX_BARS)
		return failure(`The question needs bars, a whole number from 1 to ${MAX_BARS}.`);
	const beats = bars * barBeats({ timeSig: askedTimeSig(question.timeSig) });
	// The question names the key, so no other is offered.
	const song = {
		...askedSong({ ...question, text: '' }, { chart: [{ chord: null, beats }] }),
		keyHintDismissed: true,
	};
	const chords = songVersions(song, allBars(song))[0]?.variants[0]?.chords;
	return chords
		? success({ chords: laneAnswer({ ...song, chords }) })
		: failure('The question needs a melody in its bars.');
}
