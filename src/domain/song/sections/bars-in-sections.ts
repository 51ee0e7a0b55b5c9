// The Bars sheet's edits. In a song with sections, they also say whose the new bars are.
import { inTurn, success, type Result } from '../../result';
import { barCount, sameBars } from '../bar-range';
import { insertBars, repeatBars } from '../edits/bar-edits';
import type { BarRange, NewId, Song } from '../song';
import { playAgain } from './section-edits';
import { sectionAt, withAddedSection } from './sections';

/** The empty bars join the section of the bars that they come before. */
export function insertBarsBefore(song: Song, bars: BarRange, newId: NewId): Result<Song> {
	const grown = insertBars(song, bars.fromBar, barCount(bars), newId);
	if (!grown.ok) return grown;
	const kept = (barLine: number): number => (barLine === bars.toBar ? bars.fromBar : barLine);
	const sections = grown.value.sections.map((section) => ({
		...section,
		fromBar: kept(section.fromBar),
		toBar: kept(section.toBar),
	}));
	return success({ ...grown.value, sections });
}

/**
 * Whole sections are played again. Other bars lengthen their own section where they follow it, and
 * form a new one at the end of the song.
 */
export function repeatRange(song: Song, bars: BarRange, atBar: number, newId: NewId): Result<Song> {
	const touched = song.sections.filter(
		({ fromBar, toBar }) => fromBar < bars.toBar && toBar > bars.fromBar,
	);
	const last = touched.at(-1);
	if (last && sameBars(bars, { fromBar: touched[0].fromBar, toBar: last.toBar })) {
		return inTurn(touched, success(song), (grown, section) =>
			playAgain(grown, section, newId, atBar + section.fromBar - bars.fromBar),
		);
	}
	const grown = repeatBars(song, bars, atBar, newId);
	const standsApart = atBar === song.bars && sectionAt(song, atBar - 1) !== last;
	return grown.ok && standsApart ? success(withAddedSection(song, grown.value, newId)) : grown;
}
