import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { completions } from '@domain/theory/catalogue/catalogue';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { qualityOf } from '@domain/theory/quality';
import { ChordList } from './chord-list';
import { WriteButton } from './write-button';

interface TypedChordProps {
	readonly chord: Chord;
	readonly songKey: Key;
	/** What was typed is outside the catalogue, and this is only the nearest to it. */
	readonly isNearest: boolean;
	readonly onWritten: () => void;
}

/** One typed chord for the block, and the longer symbols that start the same way. */
export function TypedChord({ chord, songKey, isNearest, onWritten }: TypedChordProps): ReactNode {
	const { chordPicker } = useServices();
	const [touched, setTouched] = useState({ under: chord, chord });
	const chosen = touched.under === chord ? touched.chord : chord;
	const sections = useMemo(
		() => [
			{
				title: isNearest ? 'The nearest chord' : 'Touch to hear',
				columns: 1,
				tiles: [{ chord, caption: qualityOf(chord.quality).description }],
			},
			{
				title: 'More like it',
				columns: 3,
				tiles: completions(chord, songKey).map((longer) => ({ chord: longer })),
			},
		],
		[chord, songKey, isNearest],
	);

	function touch(tile: Chord): void {
		chordPicker.pick(tile);
		setTouched({ under: chord, chord: tile });
	}

	return (
		<>
			<ChordList sections={sections} songKey={songKey} chosen={[chosen]} onPress={touch} />
			<WriteButton
				label={`Confirm ${chordSymbol(chosen, songKey)}`}
				write={() => chordPicker.confirm(chosen)}
				onWritten={onWritten}
			/>
		</>
	);
}
