import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useServices } from '@/hooks/use-services';
import { completions } from '@domain/theory/catalogue/catalogue';
import { chordsByWord } from '@domain/theory/catalogue/chord-search';
import type { Chord } from '@domain/theory/chord';
import { keyName, type Key } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { qualityOf } from '@domain/theory/quality';
import { ChordList } from './chord-list';
import type { TileGroup } from './tile-rows';

interface FoundChordsProps {
	readonly groups: readonly TileGroup[];
	/** The chord that was typed, which is chosen until another is touched. */
	readonly typed: Chord | null;
	readonly songKey: Key;
	readonly onWritten: () => void;
}

function group(title: string, chords: readonly Chord[]): TileGroup {
	return { title, columns: 3, tiles: chords.map((chord) => ({ chord })) };
}

/** One typed chord, and the longer symbols that start the same way. */
export function groupsLike(chord: Chord, key: Key, isNearest: boolean): TileGroup[] {
	const tiles = [{ chord, caption: qualityOf(chord.quality).description }];
	return [
		{ title: isNearest ? 'The nearest chord' : 'Tap to hear', columns: 1, tiles },
		group('More like it', completions(chord, key)),
	];
}

export function groupsByWord(text: string, key: Key): TileGroup[] {
	const { inKey, outside } = chordsByWord(text, key);
	return [group(`In ${keyName(key)}`, inKey), group('Outside the key', outside)].filter(
		({ tiles }) => tiles.length > 0,
	);
}

/** What a search found, of which one chord goes into the block. */
export function FoundChords({ groups, typed, songKey, onWritten }: FoundChordsProps): ReactNode {
	const { chordPicker } = useServices();
	const [touched, setTouched] = useState({ among: groups, chord: typed });
	const chosen = touched.among === groups ? touched.chord : typed;

	function touch(chord: Chord): void {
		chordPicker.pick(chord);
		setTouched({ among: groups, chord });
	}

	return (
		<>
			<ChordList groups={groups} songKey={songKey} chosen={[chosen]} onPress={touch} />
			<Footer>
				<Button
					grow
					label={chosen ? `Confirm ${chordSymbol(chosen, songKey)}` : 'Confirm'}
					disabled={!chosen}
					onPress={() => chosen && chordPicker.confirm(chosen) && onWritten()}
				/>
			</Footer>
		</>
	);
}
