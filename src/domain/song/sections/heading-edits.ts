// Edits of where sections start and what they are called. The bars stay as they are.
import { failure, success, type Result } from '../../result';
import {
	MAX_SECTION_NAME_LENGTH,
	MAX_WORDS_LENGTH,
	type NewId,
	type Section,
	type Song,
} from '../song';
import { tidyLine } from '../title';
import { laySections } from './lay-sections';
import { sectionKind, usualEnergy } from './section-kind';
import { alikeSections, changeSection, sectionAt } from './sections';

export function readSectionName(text: string): Result<string> {
	const name = tidyLine(text);
	if (name === '') return failure('Give the section a name.');
	return [...name].length > MAX_SECTION_NAME_LENGTH
		? failure(`A name holds up to ${MAX_SECTION_NAME_LENGTH} characters.`)
		: success(name);
}

/** Keeps the lines and their indents. Length counts characters, so an emoji is one. */
export function readWords(text: string): Result<string> {
	const words = text
		.normalize('NFC')
		.replace(/\r\n?/g, '\n')
		.replace(/^\s*\n/, '')
		.trimEnd();
	const excess = [...words].length - MAX_WORDS_LENGTH;
	const [most, over] = [MAX_WORDS_LENGTH, excess].map((count) => count.toLocaleString('en'));
	return excess > 0
		? failure(`A section holds up to ${most} characters of words. That is ${over} too many.`)
		: success(words);
}

export function setWords(song: Song, section: Section, text: string): Result<Song> {
	const words = readWords(text);
	return words.ok ? success(changeSection(song, section, { words: words.value })) : words;
}

/** The band plays as the new name suggests, unless the user chose how, or other sections share it. */
export function renameSection(song: Song, section: Section, text: string): Result<Song> {
	const name = readSectionName(text);
	if (!name.ok) return name;
	const followsName =
		sectionKind(name.value) !== null &&
		section.energy === usualEnergy(section.name) &&
		alikeSections(song, section).length === 1;
	const energy = followsName ? usualEnergy(name.value) : section.energy;
	return success(changeSection(song, section, { name: name.value, energy }));
}

export function canStartSection({ sections }: Song, bar: number): boolean {
	return sections.every(({ fromBar }) => fromBar !== bar);
}

/** The new section runs from this bar to the next heading. Words stay with the bars before it. */
export function startSection(song: Song, bar: number, text: string, newId: NewId): Result<Song> {
	const name = readSectionName(text);
	if (!name.ok) return name;
	if (!canStartSection(song, bar)) return failure('A section starts there already.');
	const bars = (sectionAt(song, bar)?.toBar ?? song.bars) - bar;
	return success(laySections(song, bar, [{ name: name.value, bars }], newId));
}

/** The section before takes this one's bars and words. */
export function joinSection(song: Song, section: Section): Result<Song> {
	const earlier = song.sections.find(({ toBar }) => toBar === section.fromBar);
	if (!earlier) return failure('No section comes before this one.');
	const words = readWords(`${earlier.words}\n\n${section.words}`);
	if (!words.ok) return words;
	const joined = { ...earlier, toBar: section.toBar, words: words.value };
	const sections = song.sections
		.filter(({ id }) => id !== section.id)
		.map((other) => (other === earlier ? joined : other));
	return success({ ...song, sections });
}
