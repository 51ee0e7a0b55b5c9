// Edits that add, move or remove a whole section, with its chords, melody and band.
import { failure, success, type Result } from '../../result';
import { chartBeats, type ChartEntry } from '../../theory/chord';
import { barCount } from '../bar-range';
import { deleteBars, insertBars, repeatBars } from '../edits/bar-edits';
import { writeChart } from '../edits/chord-edits';
import { liftBars, spliceBars } from '../edits/splice';
import { joinAt } from '../edits/ties';
import { loopBars, setLoop } from '../loop';
import { withNotes } from '../notes';
import { barBeats, type BarRange, type NewId, type Section, type Song } from '../song';
import { shifted } from '../spans';
import { barForSection, isBlank } from './placing';
import { newSection, sectioned } from './sections';

/** Each keeps its length, and starts where the one before it ends. */
function withOrder(song: Song, order: readonly Section[]): Song {
	let toBar = 0;
	const sections = order.map((section) => {
		const fromBar = toBar;
		toBar += barCount(section);
		return { ...section, fromBar, toBar };
	});
	return { ...song, sections };
}

function inserted(sections: readonly Section[], atBar: number, section: Section): Section[] {
	const earlier = sections.filter(({ fromBar }) => fromBar < atBar);
	return [...earlier, section, ...sections.slice(earlier.length)];
}

/** The chart fills whole bars. A plain loop becomes the verse. */
export function addSection(
	song: Song,
	name: string,
	chart: readonly ChartEntry[],
	newId: NewId,
): Result<Song> {
	const bars = chartBeats(chart) / barBeats(song);
	const atBar = barForSection(song, name);
	let grown = insertBars(song, atBar, bars, newId);
	if (grown.ok && isBlank(song))
		grown = deleteBars(grown.value, { fromBar: bars, toBar: bars + song.bars }, newId);
	if (!grown.ok) return grown;
	const others = isBlank(song) ? [] : sectioned(song, newId).sections;
	const section = newSection(song, name, { fromBar: atBar, toBar: atBar + bars }, newId);
	const laid = withOrder(grown.value, inserted(others, atBar, section));
	return writeChart(laid, atBar * barBeats(song), chart, newId);
}

/** The copy is alike, and has the melody but not the words. */
export function playAgain(
	song: Song,
	section: Section,
	newId: NewId,
	atBar = barForSection(song, section.name),
): Result<Song> {
	const grown = repeatBars(song, section, atBar, newId);
	if (!grown.ok) return grown;
	const copy = { ...section, id: newId(), words: '' };
	return success(withOrder(grown.value, inserted(song.sections, atBar, copy)));
}

/** Changes places with its neighbour. A loop inside either goes with it. */
export function moveSection(
	song: Song,
	section: Section,
	step: -1 | 1,
	newId: NewId,
): Result<Song> {
	const place = song.sections.findIndex(({ id }) => id === section.id) + Math.min(step, 0);
	const [first, second] = [song.sections[place], song.sections[place + 1]];
	if (!first || !second) return failure('The section can move no further.');

	const [early, late] = [second, first].map((bars) => liftBars(song, bars, newId));
	const seam = barCount(second) * barBeats(song);
	const clip = {
		bands: [...early.bands, ...late.bands],
		chords: [...early.chords, ...shifted(late.chords, seam)],
		notes: [...early.notes, ...shifted(late.notes, seam)],
	};
	const swapped = spliceBars(song, { fromBar: first.fromBar, toBar: second.toBar }, clip, newId);
	if (!swapped.ok) return swapped;

	const order = [...song.sections];
	order.splice(place, 2, second, first);
	const joined = joinAt(swapped.value, first.fromBar * barBeats(song) + seam);
	const moved = withOrder(withNotes(joined, joined.notes), order);
	const loop = loopBars(song);
	const holdsLoop = (bars: BarRange): boolean =>
		bars.fromBar <= loop.fromBar && loop.toBar <= bars.toBar;
	const shift = holdsLoop(first) ? barCount(second) : holdsLoop(second) ? -barCount(first) : 0;
	return success(setLoop(moved, { fromBar: loop.fromBar + shift, toBar: loop.toBar + shift }));
}

/** A song's only section gives up just its heading, and leaves a plain loop. */
export function deleteSection(song: Song, section: Section, newId: NewId): Result<Song> {
	return song.sections.length === 1
		? success({ ...song, sections: [] })
		: deleteBars(song, section, newId);
}
