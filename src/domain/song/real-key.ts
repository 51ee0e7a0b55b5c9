import { inScale, isMinorKey, scaleSteps, type Key } from '../theory/key';
import { GUESSED_SCALES, rankKeys } from '../theory/key-guess/guess-key';
import { keySigns } from '../theory/key-guess/key-signs';
import { chordRole } from '../theory/role';
import { heardNotes } from './heard-notes';
import { sourceProgression } from './progressions/source-progression';
import { keyOf, type Song } from './song';

/** In log odds: another key must be 20 times as likely as the song's own. */
const CLEAR_LEAD = 3;
/** Each reason for doubt asks for this much more. */
const LEAD_FOR_A_DOUBT = 1;
/** A song that has just been begun could still go anywhere. */
const ENOUGH = { roots: 3, pitches: 4, chords: 4, notes: 8 };

/** Gives the same notes another home. */
export function renameKey(song: Song, { root, scale }: Key): Song {
	const isSame = root === song.keyRoot && scale === song.scaleType;
	return isSame ? song : { ...song, keyRoot: root, scaleType: scale };
}

export function dismissKeyHint(song: Song): Song {
	return { ...song, keyHintDismissed: true };
}

function hasVariety({ chords, notes }: Song): boolean {
	return (
		new Set(chords.map(({ root }) => root)).size >= ENOUGH.roots ||
		new Set(notes.map(({ pitch }) => pitch % 12)).size >= ENOUGH.pitches
	);
}

function countOutside({ chords, notes }: Song, key: Key): number {
	return (
		chords.filter((chord) => chordRole(chord, key) === 'outside').length +
		notes.filter(({ pitch }) => !inScale(pitch, key)).length
	);
}

/**
 * Where nothing lies outside the key, a mode was chosen on purpose, and chords picked from the
 * key's own seven can only point to its relative major or minor.
 */
function mayMoveHome(song: Song, key: Key): boolean {
	if (!GUESSED_SCALES.some((scale) => scale === song.scaleType)) return false;
	const isRelative = scaleSteps(key.scale).every((step) => inScale(key.root + step, keyOf(song)));
	return isRelative || song.notes.length > 0;
}

/** The key that the chords and melody clearly fit better than the song's own, if there is one. */
export function betterKey(stored: Song): Key | null {
	const song = { ...stored, notes: heardNotes(stored) };
	if (!hasVariety(song)) return null;
	const own = keyOf(song);
	const fits = rankKeys(keySigns(song));
	const [best] = fits;
	// A mode is weighed as the major or minor key on its tonic.
	const [ownFit] = fits.filter(
		({ key }) => key.root === own.root && isMinorKey(key) === isMinorKey(own),
	);
	const lead = best.fit - ownFit.fit;
	if (lead < CLEAR_LEAD) return null;

	const takenIn = countOutside(song, own) - countOutside(song, best.key);
	if (takenIn < 0 || (takenIn === 0 && !mayMoveHome(song, best.key))) return null;
	const isBrief = song.chords.length < ENOUGH.chords && song.notes.length < ENOUGH.notes;
	const doubts = Number(takenIn === 0) + Number(isBrief);
	if (lead < CLEAR_LEAD + doubts * LEAD_FOR_A_DOUBT) return null;
	// Some famous progressions never touch their tonic, and their key is known without a guess.
	return sourceProgression(song) ? null : best.key;
}

/** The key that the Editor offers, until the user turns it down. */
export function keyHint(song: Song): Key | null {
	return song.keyHintDismissed ? null : betterKey(song);
}
