import type { Audition } from '../accompaniment/auditions/audition';
import { success, type Result } from '../result';
import { temporaryId } from '../song/create-song';
import { setLoopOn } from '../song/loop';
import { barBeats, type Song } from '../song/song';
import { choiceBars, withChoice, type SectionChoice } from './section-choices';

/** A new section in its place, with the bar that leads into it and any that follows. */
export function sectionAudition(song: Song, choice: SectionChoice): Result<Audition> {
	const tried = withChoice(song, choice, temporaryId);
	if (!tried.ok) return tried;
	const { fromBar, toBar } = choiceBars(song, choice);
	return success({
		song: setLoopOn(tried.value, false),
		fromBeat: Math.max(0, fromBar - 1) * barBeats(song),
		toBeat: Math.min(tried.value.bars, toBar + 1) * barBeats(song),
	});
}
