// Rules that carry on a line which the chords before have begun.
import { chordOn, withBass, type Chord } from '../../theory/chord';
import { inScale } from '../../theory/key';
import { TONE } from '../../theory/quality';
import { lineChords, linesAfter } from '../lines';
import type { Place } from '../place';
import type { Rule } from './rule';

/** The major chords on the key's degrees that have the bass's next step as their third. */
function overNextStep({ before, key }: Place): Chord[] {
	const { bassGoals, isLed } = linesAfter(before);
	return (isLed ? bassGoals : [])
		.map((note) => withBass(chordOn(note - TONE.majorThird, 'maj'), note))
		.filter(({ root }) => inScale(root, key));
}

export const LINE_RULES: readonly Rule[] = [
	{
		label: 'moving line',
		mood: 'Smoother',
		technique: 'line',
		propose: (place) => [...lineChords(place.before), ...overNextStep(place)],
		describe: (_, { bass }) => (bass === null ? 'One note slides on' : 'The bass walks on'),
	},
];
