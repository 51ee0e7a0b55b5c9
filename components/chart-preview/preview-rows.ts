import { range } from '@domain/numbers';
import type { SheetLine } from '@domain/song/sheet/lines/sheet-line';
import { isPlainLoop, type SheetSection } from '@domain/song/sheet/sheet-sections';
import { nameFamily } from '@domain/song/sheet/stanzas';
import type { ChartBar } from '@domain/theory/typing/bar-timing';

export type PreviewRow =
	| { readonly heading: SheetSection; readonly hasChoice: boolean }
	| { readonly bars: readonly ChartBar[]; readonly barsAcross: number }
	| { readonly line: SheetLine };

/** As many tiles as a small phone's width holds at a size that a thumb can hit. */
export const MOST_TILES = 6;

/** Four bars a row, or fewer where their chords would not fit. */
function barRows(bars: readonly ChartBar[], barsAcross = 4): PreviewRow[] {
	return range(0, Math.ceil(bars.length / barsAcross)).flatMap((row) => {
		const some = bars.slice(row * barsAcross, (row + 1) * barsAcross);
		const fits =
			barsAcross === 1 || some.flat().length + barsAcross - some.length <= MOST_TILES;
		return fits ? { bars: some, barsAcross } : barRows(some, barsAcross / 2);
	});
}

export function sectionRows(sections: readonly SheetSection[]): PreviewRow[] {
	const isLoop = isPlainLoop(sections);
	const families = sections.map(({ name, isLoose }) => isLoose && nameFamily(name));
	// A length is chosen at the first verse for all verses, so that no row above the finger changes.
	const hasChoice = (index: number): boolean =>
		sections.length > 1 &&
		sections[index].isLoose &&
		families.indexOf(families[index]) === index;
	return sections.flatMap((section, index) => [
		...(isLoop ? [] : [{ heading: section, hasChoice: hasChoice(index) }]),
		...barRows(section.bars),
	]);
}
