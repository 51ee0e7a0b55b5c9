import { songVersions } from '@domain/harmony/versions/versions';
import { success, type Result } from '@domain/result';
import { allBars } from '@domain/song/song';
import { askedSong, laneAnswer, type SongQuestion } from '../asked-song';

export function answer(question: SongQuestion): Result<object> {
	const song = askedSong(question);
	const versions = songVersions(song, allBars(song)).flatMap(({ name, variants }) =>
		variants.map(({ words, chords }) => ({
			name,
			words,
			chords: laneAnswer({ ...song, chords }),
		})),
	);
	return success({ versions });
}
