import { transposeChord, type ChartEntry } from '../../theory/chord';
import { isMinorKey, transposeKey, type Key } from '../../theory/key';
import { chartMusic, guessKey, rankKeys } from '../../theory/key-guess/guess-key';
import { keySigns } from '../../theory/key-guess/key-signs';
import type { Semitones } from '../../units';
import type { SheetSection } from './sheet-sections';

/** Beside a capo, some sites give the key of the written chords and others the key that sounds. */
export function writtenKey(
	chart: readonly ChartEntry[],
	given: Key | undefined,
	fret: number,
): Key | null {
	const music = chartMusic(chart);
	if (!given || fret === 0) return given ?? guessKey(music);
	const candidates = [given, transposeKey(given, -fret)];
	const fitting = rankKeys(keySigns(music)).flatMap(({ key }) =>
		candidates.filter(({ root }) => root === key.root && isMinorKey(key) === isMinorKey(given)),
	);
	return fitting[0];
}

export function raisedSection(section: SheetSection, by: Semitones): SheetSection {
	const bars = section.bars.map((bar) =>
		bar.map(({ chord, ...entry }) => ({
			...entry,
			chord: chord && transposeChord(chord, by),
		})),
	);
	return { ...section, bars };
}
