import { rootInterval, type Chord } from '../chord';
import type { Key } from '../key';

/** By semitones above the tonic, then by quality: a borrowed chord's mood comes from its place. */
const MOODS: readonly Readonly<Record<string, string>>[] = [
	{ m: 'Home, clouded', m7: 'Cool and moody', maj: 'Sudden sunshine', maj7: 'A soft dawn' },
	{ maj: 'Dark and grand' },
	{ dim: 'Anxious', m7b5: 'Yearning', m: 'Gently lighter', m7: 'Easy, soulful' },
	{ maj: 'Bold, rocky', maj7: 'Far away' },
	{ m: 'Eerie', m7: 'Pale, strange' },
	{ m: 'Bittersweet', m7: 'Wistful', maj: 'Hopeful', 7: 'Funky', maj7: 'Glowing' },
	{},
	{ m: 'Subdued', m7: 'Laid-back', maj: 'Firm, dramatic', 7: 'Urgent' },
	{ maj: 'Epic', maj7: 'Full of wonder' },
	{ m: 'Mysterious', m7: 'Drifting' },
	{ maj: 'Strong, open', 7: 'Warm, bluesy' },
	{ dim: 'On edge', m7b5: 'Searching' },
];

/** The mood of a chord of the major or minor on the key's tonic, of dorian's IV7, or of bII. */
export function borrowedMood(chord: Chord, key: Key): string {
	return MOODS[rootInterval(key, chord)][chord.quality];
}
