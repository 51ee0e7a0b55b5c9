import { bandsIn, bandsOf, sameBand, withBands } from '../band';
import { barCount } from '../bar-range';
import { untied } from '../edits/ties';
import { endOf, spanOfBars, type NewId, type Section, type Song } from '../song';
import * as spans from '../spans';
import { alikeGroups, backingText, isBackingChanged, sectionChords } from './likeness';
import { listSections } from './section-text';
import { alikeSections, changeSection } from './sections';
import { separateUnlike } from './separate';

interface KeptAlike {
	readonly song: Song;
	/** What the user must be told: where else the edit was made, and what is no longer alike. */
	readonly word: string | null;
}

interface Copy {
	readonly source: Section;
	readonly target: Section;
}

/** A change is passed on unless it altered the length, or another section changed another way. */
function copiesFor(before: Song, edited: Song, group: readonly Section[]): Copy[] {
	const changed = group.filter((section) => isBackingChanged(before, edited, section));
	const backings = new Set(changed.map((section) => backingText(edited, section)));
	if (backings.size !== 1) return [];
	const [source] = changed;
	return group
		.filter((target) => barCount(target) === barCount(source))
		.filter((target) => !backings.has(backingText(edited, target)))
		.map((target) => ({ source, target }));
}

function copyChords(song: Song, { source, target }: Copy, newId: NewId): Song {
	const span = spanOfBars(song, target);
	const copies = sectionChords(song, source).map((chord) => ({ ...untied(chord), id: newId() }));
	const chords = [
		...spans.before(song.chords, span.startBeat),
		...spans.shifted(copies, span.startBeat),
		...spans.after(song.chords, endOf(span), newId),
	];
	const copied = { ...song, chords };
	return backingText(copied, target) === backingText(song, target) ? song : copied;
}

function copyBand(song: Song, { source, target }: Copy, newId: NewId): Song {
	const bands = bandsOf(song);
	const wanted = bandsIn(song, source);
	const old = bands.splice(target.fromBar, wanted.length, ...wanted);
	return old.every((band, bar) => sameBand(band, wanted[bar]))
		? song
		: withBands(song, bands, newId);
}

function copyBacking(song: Song, copy: Copy, newId: NewId): Song {
	const copied = copyBand(copyChords(song, copy, newId), copy, newId);
	return changeSection(copied, copy.target, { energy: copy.source.energy });
}

/** Where a group has parted, all but its largest part. Of equal parts, an untouched one stays. */
function separatedSections(before: Song, song: Song): Section[] {
	return alikeGroups(before).flatMap((group) => {
		const sections = song.sections.filter((section) =>
			group.some(({ id }) => id === section.id),
		);
		if (sections.every(({ alikeId }) => alikeId === sections[0].alikeId)) return [];
		const weights = sections.map(
			(section) =>
				4 * alikeSections({ sections }, section).length -
				2 * Number(isBackingChanged(before, song, section)) -
				Number(section.alikeId !== group[0].alikeId),
		);
		const staying = sections[weights.indexOf(Math.max(...weights))];
		return sections.filter(({ alikeId }) => alikeId !== staying.alikeId);
	});
}

function wordFor(song: Song, reached: Section[], separated: Section[]): string | null {
	const verb = separated.length === 1 ? 'is' : 'are';
	const sentences = [
		reached.length > 0 && `Also changed in ${listSections(song, reached)}.`,
		separated.length > 0 && `${listSections(song, separated)} ${verb} now edited separately.`,
	];
	return sentences.filter(Boolean).join(' ') || null;
}

/**
 * Follows every edit, so that none has to know of alike sections. A change of chords or band in one
 * is made in the others, and where that cannot be, they are alike no longer.
 */
export function keepAlike(before: Song, edited: Song, newId: NewId): KeptAlike {
	const fields = ['chords', 'assignments', 'sections'] as const;
	if (fields.every((field) => edited[field] === before[field]))
		return { song: edited, word: null };
	const copies = alikeGroups(edited).flatMap((group) => copiesFor(before, edited, group));
	const spread = copies.reduce((song, copy) => copyBacking(song, copy, newId), edited);
	const song = separateUnlike(spread, newId);
	const reached = copies.map(({ target }) => target);
	return { song, word: wordFor(song, reached, separatedSections(before, song)) };
}
