import { askedChart } from '@/dev/probe-format';
import { seededRandom } from '@/dev/seeded-random';
import { defaultBand } from '@domain/accompaniment/patterns/pattern-library';
import { createSong } from '@domain/song/create-song';
import { keyOf } from '@domain/song/song';

/** A song from typed chords, in C major and 4/4 unless the draft's fields say otherwise. */
export function songOf(text, fields = {}) {
	const draft = {
		title: 'Test',
		keyRoot: 0,
		scaleType: 'major',
		tempo: 100,
		timeSig: '4/4',
		...fields,
	};
	const chart = askedChart(text, keyOf(draft), draft.timeSig);
	return createSong(
		{ band: defaultBand(draft.timeSig), chart, ...draft },
		seededRandom(1).newId,
		0,
	);
}
