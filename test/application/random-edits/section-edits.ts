import { insertBarsBefore, repeatRange } from '@domain/song/sections/bars-in-sections';
import { copyMelody } from '@domain/song/sections/copy-melody';
import * as headings from '@domain/song/sections/heading-edits';
import * as edits from '@domain/song/sections/section-edits';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';
import { changeSection } from '@domain/song/sections/sections';
import { editSeparately } from '@domain/song/sections/separate';
import { barBeats, ENERGIES } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';

const NAMES = [...SECTION_KINDS, 'Shouty bit'];

const start = (song, { below, pick }, newId) =>
	headings.startSection(song, below(song.bars), pick(NAMES), newId);

/** A plain loop gets a section instead. */
const onAny = (edit) => (song, random, newId) =>
	song.sections.length > 0
		? edit(song, random.pick(song.sections), newId, random)
		: start(song, random, newId);

const playAgain = onAny((song, section, newId) => edits.playAgain(song, section, newId));

/** None of these may take a note away. */
export const KEEPING_EDITS = {
	startSection: start,
	playAgain,
	playAgainToo: playAgain,
	addSection: (song, { below, pick }, newId) => {
		const chart = [{ chord: pick([null, chordOn(below(12), 'm')]), beats: 2 * barBeats(song) }];
		return edits.addSection(song, pick(NAMES), chart, newId);
	},
	joinSection: onAny(headings.joinSection),
	moveSection: onAny((song, section, newId, { pick }) =>
		edits.moveSection(song, section, pick([-1, 1]), newId),
	),
	renameSection: onAny((song, section, _, { pick }) =>
		headings.renameSection(song, section, pick(NAMES)),
	),
	setWords: onAny((song, section, _, { pick }) =>
		headings.setWords(song, section, pick(['', 'Tin roof\r\n"rain"', '🎸'.repeat(1500)])),
	),
	setEnergy: onAny((song, section, _, { pick }) =>
		changeSection(song, section, { energy: pick(ENERGIES) }),
	),
	editSeparately: onAny(editSeparately),
	insertBarsBefore: onAny(insertBarsBefore),
	repeatRange: onAny((song, { toBar }, newId, { below, pick }) =>
		repeatRange(song, { fromBar: below(toBar), toBar }, pick([toBar, song.bars]), newId),
	),
};

export const SECTION_EDITS = {
	...KEEPING_EDITS,
	deleteSection: onAny(edits.deleteSection),
	copyMelody: onAny(copyMelody),
};
