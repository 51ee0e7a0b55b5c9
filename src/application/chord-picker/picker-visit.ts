import { success, type Result } from '@domain/result';
import type { Block } from '@domain/song/blocks';
import { growTo } from '@domain/song/edits/bar-edits';
import { setChord } from '@domain/song/edits/chord-edits';
import { endOf, keyOf, type NewId, type Song } from '@domain/song/song';
import { tensionChips, type TensionChip } from '@domain/theory/catalogue/tension-chips';
import { sameChord, type Chord } from '@domain/theory/chord';
import { thirdOf } from '@domain/theory/diatonic';
import type { Semitones } from '@domain/units';

/** The block that the Picker is on, and the chord being tried in it. */
export interface PickerVisit {
	/** The open song. Past its end, it has one more bar, which is real only once it is confirmed. */
	readonly song: Song;
	readonly block: Block;
	/** The chord that was touched, which tensions and a bass note build on. */
	readonly picked: Chord | null;
	readonly chord: Chord | null;
	readonly voicingOctave: number;
	/** The chip that made this chord, and the chord that it was tapped on. */
	readonly lastChip: { readonly chip: TensionChip; readonly before: Chord } | null;
}

export function withTriedChord(song: Song, visit: PickerVisit, newId: NewId): Result<Song> {
	const { block, chord, voicingOctave } = visit;
	const grown = growTo(song, endOf(block), newId);
	if (!grown.ok || !chord) return grown;
	return success(setChord(grown.value, block, { ...chord, voicingOctave }, newId));
}

export function isTrying({ block, chord, voicingOctave }: PickerVisit): boolean {
	if (!chord || !block.chord) return chord !== null;
	return !sameChord(chord, block.chord) || voicingOctave !== block.chord.voicingOctave;
}

/** What a tap on a tension chip changes. Null where that chip means nothing on the chord. */
export function afterChip(visit: PickerVisit, tone: Semitones): Partial<PickerVisit> | null {
	const { song, picked, chord: before, lastChip } = visit;
	if (!picked || !before) return null;
	const chips = tensionChips(before, keyOf(song), thirdOf(picked, keyOf(song)));
	const chip = chips.find((each) => each.tone === tone);
	if (!chip?.toggled) return null;
	const quality = lastChip?.chip.tone === tone ? lastChip.before.quality : chip.toggled;
	return { chord: { root: before.root, quality, bass: before.bass }, lastChip: { chip, before } };
}
