import { isChordLike, looksOf, type ChordStyle, type WordLook } from './chord-looks';

/** The ways in which a sheet writes its chords, learnt from the lines that can be nothing else. */
export function stylesIn(texts: readonly string[]): Set<ChordStyle | null> {
	const lines = texts.map(looksOf).filter((looks) => looks.length > 0);
	const possible = lines.filter((looks) => looks.every(isChordLike));
	const sure = possible.filter((looks) => looks.some(({ isSure }) => isSure));
	const hasWords = possible.length < lines.length;

	// "1 2 3 4" or "Do Re Mi" may be sung, but not where no other line has chords, or none has words.
	const likely = possible.filter((looks) => {
		if (!isInOneStyle(looks)) return false;
		if (sure.length === 0) return countDistinct(looks) > 1 || !hasWords;
		return !hasWords && !looks[0].style?.endsWith('solfège');
	});
	return new Set(['letters', ...[...sure, ...likely].flat().flatMap(({ style }) => style ?? [])]);
}

function countDistinct(looks: readonly WordLook[]): number {
	return new Set(looks.map(({ word }) => word.toLowerCase())).size;
}

/** "Do re mi" is, since a phone gives a line its capital, but "La la la" is not. */
function isInOneStyle(looks: readonly WordLook[]): boolean {
	const ignoresCase = countDistinct(looks) > 2;
	return (
		new Set(looks.map(({ style }) => (ignoresCase ? style?.replace('small ', '') : style)))
			.size === 1
	);
}
