import { inScale, isMinorKey, scaleSteps, type Key } from '../key';
import { chordRole } from '../role';
import { GUESSED_SCALES, rankKeys, type KeyWeights } from './guess-key';
import { keySigns, FULL_PHRASE, type KeyEvidence } from './key-signs';

/** A key that fits some music better than the one that it is said to be in. */
export interface RivalKey {
	readonly key: Key;
	/** Sure enough to act on. Otherwise it is only worth asking about. */
	readonly isClear: boolean;
}

/** In log odds: another key must be 20 times as likely as the music's own. */
const CLEAR_LEAD = 3;
/** A long song has shown what it is, so it is worth asking at 7 times. */
const LONG_SONG_LEAD = 2;
/** Each reason for doubt asks for this much more. */
const LEAD_FOR_A_DOUBT = 1;
/** A song that has just been begun could still go anywhere. */
const ENOUGH = { roots: 3, pitches: 4, chords: 4, notes: 8 };
const LONG = { chords: 16, notes: 48 };

export function hasVariety({ chords, notes }: Required<KeyEvidence>): boolean {
	return (
		new Set(chords.map(({ root }) => root)).size >= ENOUGH.roots ||
		new Set(notes.map(({ pitch }) => pitch % 12)).size >= ENOUGH.pitches
	);
}

function reaches({ chords, notes }: Required<KeyEvidence>, length: typeof LONG): boolean {
	return chords.length >= length.chords || notes.length >= length.notes;
}

function countOutside({ chords, notes }: Required<KeyEvidence>, key: Key): number {
	return (
		chords.filter((chord) => chordRole(chord, key) === 'outside').length +
		notes.filter(({ pitch }) => !inScale(pitch, key)).length
	);
}

export function isMajorOrMinor(key: Key): boolean {
	return GUESSED_SCALES.some((scale) => scale === key.scale);
}

/**
 * Where nothing lies outside the key, a mode was chosen on purpose, and chords picked from the
 * key's own seven can only point to its relative major or minor.
 */
function mayMoveHome({ notes }: Required<KeyEvidence>, own: Key, key: Key): boolean {
	const isRelative = scaleSteps(key.scale).every((step) => inScale(key.root + step, own));
	return isMajorOrMinor(own) && (isRelative || notes.length > 0);
}

/** With no chords to say otherwise, a tune is heard to be at home where it starts and ends. */
function isFramedBy({ chords, notes }: Required<KeyEvidence>, { root }: Key): boolean {
	if (chords.length > 0 || notes.length < FULL_PHRASE.notes) return false;
	return [notes[0], notes[notes.length - 1]].every(({ pitch }) => pitch % 12 === root);
}

export function rivalKey(
	music: Required<KeyEvidence>,
	own: Key,
	weights?: KeyWeights,
): RivalKey | null {
	if (!hasVariety(music)) return null;
	const fits = rankKeys(keySigns(music), weights);
	const [{ key, fit }] = fits;
	// A mode is weighed as the major or minor key on its tonic.
	const [ownFit] = fits.filter(
		(each) => each.key.root === own.root && isMinorKey(each.key) === isMinorKey(own),
	);
	if (ownFit.key === key) return null;

	const takenIn = countOutside(music, own) - countOutside(music, key);
	if (takenIn < 0 || (takenIn === 0 && !mayMoveHome(music, own, key))) return null;
	const doubts = Number(takenIn === 0) + Number(!reaches(music, ENOUGH));
	const lead = fit - ownFit.fit - doubts * LEAD_FOR_A_DOUBT;
	const isClear = lead >= CLEAR_LEAD;
	const isLikely = (lead >= LONG_SONG_LEAD && reaches(music, LONG)) || isFramedBy(music, key);
	return isClear || isLikely ? { key, isClear } : null;
}
