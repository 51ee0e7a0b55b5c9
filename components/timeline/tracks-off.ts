import { TRACK_NAMES } from '@domain/midi/export-tracks';
import { TRACKS, type Song } from '@domain/song/song';
import { capitalised, listed } from '@domain/wording';

/** "Drums and bass off". Empty while every track is heard. */
export function describeTracksOff({ levels }: Song): string {
	const names = TRACKS.filter((track) => levels[track] === 'off').map((track) =>
		TRACK_NAMES[track].toLowerCase(),
	);
	if (names.length === 0) return '';
	return names.length > 2 ? `${names.length} parts off` : capitalised(`${listed(names)} off`);
}
