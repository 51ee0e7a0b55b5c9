import type { Work } from '../../work';
import type { Stage } from './recipes/recipe';
import { copyOf, type Sketch } from './sketch';
import { chordsOf, type Variant } from './variant';

/** Runs the stages over a copy of the sketch. */
export function* restyled(original: Sketch, stages: readonly Stage[]): Work<Variant> {
	const sketch = copyOf(original);
	let words = 'A little more tension';
	for (const [pass, own = null] of stages) {
		if (yield* pass(sketch)) words = own ?? words;
	}
	return { words, chords: chordsOf(sketch.song, sketch.pieces.flat()) };
}
