import bundled from '../../../../assets/data/key-weights.json';
import { modulo, range } from '../../numbers';
import type { ChartEntry } from '../chord';
import type { Key } from '../key';
import { keySigns, type KeySigns, type KeyEvidence } from './key-signs';

export const GUESSED_SCALES = ['major', 'minor'] as const;

export interface GuessedKey extends Key {
	readonly scale: (typeof GUESSED_SCALES)[number];
}

/** What each sign is worth on each note above the tonic. `npm run build:keys` learns them. */
export type KeyWeights = Readonly<Record<GuessedKey['scale'], KeySigns>>;

interface KeyFit {
	readonly key: GuessedKey;
	/** In log odds: a key that leads another by 1 is e times as likely. */
	readonly fit: number;
}

const KEYS: readonly GuessedKey[] = GUESSED_SCALES.flatMap((scale) =>
	range(0, 12).map((root) => ({ root, scale })),
);

/** The 24 major and minor keys, the likeliest first. */
export function rankKeys(signs: KeySigns, weights: KeyWeights = bundled): KeyFit[] {
	const fits = KEYS.map((key) => ({ key, fit: 0 }));
	for (const sign in signs) {
		signs[sign].forEach((strength, note) => {
			if (strength === 0) return;
			for (const each of fits)
				each.fit +=
					strength * weights[each.key.scale][sign][modulo(note - each.key.root, 12)];
		});
	}
	return fits.sort((a, b) => b.fit - a.fit);
}

/** G D Em C is in G major. Null where there is neither a chord nor a note. */
export function guessKey(music: KeyEvidence): Key | null {
	return music.chords?.length || music.notes?.length ? rankKeys(keySigns(music))[0].key : null;
}

export function chartMusic(chart: readonly ChartEntry[]): KeyEvidence {
	return {
		chords: chart.flatMap(({ chord, beats }) =>
			chord ? { ...chord, lengthBeats: beats } : [],
		),
	};
}
