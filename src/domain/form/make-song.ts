import { range } from '../numbers';
import { inTurn, success, type Result } from '../result';
import { repeatBars } from '../song/edits/bar-edits';
import { betterKey, renameKey } from '../song/real-key';
import { isBlank, sectionsOfKind } from '../song/sections/placing';
import { addSection, playAgain } from '../song/sections/section-edits';
import type { SectionKind } from '../song/sections/section-kind';
import { allBars, keyOf, type NewId, type Song } from '../song/song';
import { newChoices } from './section-choices';
import { lengthsOf, SHORT_BARS } from './section-shape';
import { planFor, type SongPlan } from './song-plan';

function withNext(song: Song, kind: SectionKind, plan: SongPlan, newId: NewId): Result<Song> {
	const [earlier] = sectionsOfKind(song, kind);
	if (earlier) return playAgain(song, earlier, newId);
	const bars = lengthsOf(kind).includes(plan.ideaBars) ? plan.ideaBars : SHORT_BARS;
	const [{ chart }] = newChoices(song, kind, bars);
	const rounds = range(0, kind === 'Chorus' ? plan.chorusRounds : 1);
	return addSection(
		song,
		kind,
		rounds.flatMap(() => chart),
		newId,
	);
}

/** A plain loop becomes the verse of a whole song. A blank one is given a verse too. */
export function makeSong(song: Song, newId: NewId): Result<Song> {
	if (isBlank(song)) {
		const begun = addSection(song, 'Verse', newChoices(song, 'Verse')[0].chart, newId);
		return begun.ok ? makeSong(begun.value, newId) : begun;
	}
	const plan = planFor(song);
	const kinds = [...plan.body, 'Ending', 'Intro'] as const;
	// Sections written for a key that the loop is not really in would end on the wrong chord.
	const loop = renameKey(song, betterKey(song) ?? keyOf(song));
	const verse = inTurn(range(1, plan.verseRounds), success(loop), (grown) =>
		repeatBars(grown, allBars(song), grown.bars, newId),
	);
	return inTurn(kinds, verse, (grown, kind) => withNext(grown, kind, plan, newId));
}
