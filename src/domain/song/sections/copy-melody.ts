import { success, type Result } from '../../result';
import { copyBars, tooManyNotes } from '../edits/splice';
import { cutAt } from '../edits/ties';
import { withNotes } from '../notes';
import { endOf, MAX_NOTES, spanOfBars, type NewId, type Section, type Song } from '../song';
import { indexFrom, shifted } from '../spans';
import { melodyText } from './likeness';
import { alikeSections } from './sections';

/** The alike sections whose melody is not this one's. None if it has no melody to give. */
export function lackingMelodyOf(song: Song, section: Section): Section[] {
	const melody = melodyText(song, section);
	return alikeSections(song, section).filter(
		(other) => melody && melodyText(song, other) !== melody,
	);
}

/** The section's melody takes the place of that in every alike section. */
export function copyMelody(song: Song, section: Section, newId: NewId): Result<Song> {
	let { notes } = song;
	for (const target of lackingMelodyOf(song, section)) {
		const span = spanOfBars(song, target);
		const cut = cutAt(
			cutAt({ ...song, notes }, span.startBeat, newId),
			endOf(span),
			newId,
		).notes;
		notes = [
			...cut.slice(0, indexFrom(cut, span.startBeat)),
			...shifted(copyBars(song, section, newId).notes, span.startBeat),
			...cut.slice(indexFrom(cut, endOf(span))),
		];
	}
	const copied = notes === song.notes ? song : withNotes(song, notes);
	return copied.notes.length > MAX_NOTES ? tooManyNotes() : success(copied);
}
