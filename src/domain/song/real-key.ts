import type { Key } from '../theory/key';
import { rankKeys } from '../theory/key-guess/guess-key';
import { keySigns, type KeyEvidence } from '../theory/key-guess/key-signs';
import { hasVariety, isMajorOrMinor, rivalKey, type RivalKey } from '../theory/key-guess/rival-key';
import type { PitchClass } from '../units';
import { heardNotes } from './heard-notes';
import { sourceProgression } from './progressions/source-progression';
import { keyOf, type Song } from './song';

/** Gives the same notes another home. */
export function renameKey(song: Song, { root, scale }: Key): Song {
	const isSame = root === song.keyRoot && scale === song.scaleType;
	return isSame ? song : { ...song, keyRoot: root, scaleType: scale };
}

const musicOf = (song: Song): Required<KeyEvidence> => ({
	chords: song.chords,
	notes: heardNotes(song),
});

/** The key of the song's notes with this one as their home: Am F C G on A is minor. A mode stays. */
export function keyOn(song: Song, root: PitchClass): Key {
	const canTell = isMajorOrMinor(keyOf(song)) && hasVariety(musicOf(song));
	const fits = canTell ? rankKeys(keySigns(musicOf(song))) : [];
	return fits.find(({ key }) => key.root === root)?.key ?? { root, scale: song.scaleType };
}

export function dismissKeyHint(song: Song): Song {
	return { ...song, keyHintDismissed: true };
}

function rivalOf(song: Song): RivalKey | null {
	if (song.keyHintDismissed) return null;
	const rival = rivalKey(musicOf(song), keyOf(song));
	// Some famous progressions never touch their tonic, and their key is known without a guess.
	return rival && sourceProgression(song) ? null : rival;
}

/** The key that the song is clearly in, if that is not its own and the user has not turned it down. */
export function betterKey(song: Song): Key | null {
	const rival = rivalOf(song);
	return rival?.isClear ? rival.key : null;
}

/** The key that the Editor asks about, which takes less certainty. */
export function keyHint(song: Song): Key | null {
	return rivalOf(song)?.key ?? null;
}
