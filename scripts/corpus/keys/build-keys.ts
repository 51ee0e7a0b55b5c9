// npm run build:keys -- FOLDER [--cross-validate]
// Learns the key guess from the corpus, or measures it on songs that it has not seen.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { seededRandom } from '@/dev/seeded-random';
import { mean } from '@domain/numbers';
import { isMinorKey, transposeKey } from '@domain/theory/key';
import { rankKeys, type KeyWeights } from '@domain/theory/key-guess/guess-key';
import { keySigns } from '@domain/theory/key-guess/key-signs';
import { rivalKey } from '@domain/theory/key-guess/rival-key';
import { foldsOf } from '../folds';
import { fitKeyWeights } from './fit-key-weights';
import { readHits, readStandards, readTunes, type KeyedMusic } from './keyed-songs';

const TABLE = join(__dirname, '../../../assets/data/key-weights.json');

const chordsAlone = (song: KeyedMusic): KeyedMusic => ({ ...song, notes: [] });
const melodyAlone = (song: KeyedMusic): KeyedMusic => ({ ...song, chords: [] });

/** Users' songs are mostly unfinished, so each song is also learnt as far as some point early in it. */
function learn(songs: readonly KeyedMusic[]): KeyWeights {
	const random = seededRandom(1);
	const opening = ({ key, chords, notes }: KeyedMusic): KeyedMusic => {
		const length = 4 + random.below(16);
		return { key, chords: chords.slice(0, length), notes: notes.slice(0, 3 * length) };
	};
	const parts = songs.flatMap((song) =>
		song.notes.length > 0 ? [song, chordsAlone(song), melodyAlone(song)] : [song],
	);
	return fitKeyWeights(parts.flatMap((part) => [part, opening(part)]));
}

/** The commonest tonics of songs that were left in C major: G, D, F and A; Am, Em, Dm and Bm. */
const LEFT_IN_C = { major: [7, 2, 5, 9], minor: [9, 4, 2, 11] };

function mark(song: KeyedMusic, weights?: KeyWeights): Record<string, number> {
	const { root } = song.key;
	const offers = LEFT_IN_C[isMinorKey(song.key) ? 'minor' : 'major'].map((distance) =>
		rivalKey(song, transposeKey({ root, scale: 'major' }, -distance), weights),
	);
	return {
		'tonic named': Number(rankKeys(keySigns(song), weights)[0].key.root === root),
		'offered in a wrong key': mean(offers.map((offer) => Number(offer?.key.root === root))),
		'needless offer': Number(rivalKey(song, song.key, weights) !== null),
	};
}

function crossValidate(sets: Record<string, KeyedMusic[]>): object {
	const weightsWithout = new Map<KeyedMusic, KeyWeights>();
	for (const { heldOut, others } of foldsOf(Object.values(sets).flat())) {
		const weights = learn(others);
		for (const song of heldOut) weightsWithout.set(song, weights);
	}
	const score = (
		songs: readonly KeyedMusic[],
		partOf = (song: KeyedMusic): KeyedMusic => song,
	): object => {
		const marks = songs.map((song) => mark(partOf(song), weightsWithout.get(song)));
		const shares = Object.keys(marks[0]).map((name) => [
			name,
			`${(100 * mean(marks.map((each) => each[name]))).toFixed(1)}%`,
		]);
		return { songs: songs.length, ...Object.fromEntries(shares) };
	};
	return {
		hits: score(sets.hits),
		standards: score(sets.standards),
		tunes: score(sets.tunes),
		'tunes, melody alone': score(sets.tunes, melodyAlone),
	};
}

function writeTable(weights: KeyWeights): void {
	const json = JSON.stringify(weights, (_, value) =>
		typeof value === 'number' ? Number(value.toFixed(2)) : value,
	);
	writeFileSync(TABLE, `${json.replaceAll('],', '],\n')}\n`);
}

const {
	positionals: [folder],
	values,
} = parseArgs({
	allowPositionals: true,
	options: { 'cross-validate': { type: 'boolean' } },
});

if (folder) {
	const sets = {
		hits: readHits(join(folder, 'learn')),
		standards: readStandards(join(folder, 'learn-jazz.jsonl')),
		tunes: readTunes(join(folder, 'learn-tunes.jsonl')),
	};
	if (values['cross-validate']) console.table(crossValidate(sets));
	else writeTable(learn(Object.values(sets).flat()));
} else {
	console.error("Name the corpus's folder: npm run build:keys -- FOLDER");
	process.exitCode = 1;
}
