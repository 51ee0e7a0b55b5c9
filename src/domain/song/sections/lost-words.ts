import type { Song } from '../song';
import { listSections } from './section-text';

/** What the user must be told when an edit took words away with their section. */
export function describeLostWords(before: Song, { sections }: Song): string | null {
	const lost = before.sections.filter(
		(old) =>
			old.words &&
			!sections.some(({ id, words }) => id === old.id || words.includes(old.words)),
	);
	return lost.length > 0 ? `The words of ${listSections(before, lost)} were removed.` : null;
}
