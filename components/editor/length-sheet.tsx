import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { Sheet } from '@/components/ui/sheet';
import { ValueSlider } from '@/components/ui/value-slider';
import { useOneUndoStep, useSelectedBlock } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { describeLength, USUAL_LENGTHS } from '@domain/song/chord-lengths';
import { setChordLength } from '@domain/song/edits/chord-edits';
import { barBeats, MIN_CHORD_BEATS, type ChordEvent } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { SongProps, SongSheetProps } from './destinations';

const SLIDER_BARS = 8;

function LengthControl({ song, chord }: SongProps & { readonly chord: ChordEvent }): ReactNode {
	const { editor } = useServices();
	const [first] = useState(chord);
	const change = (beats: Beats): boolean =>
		editor.amend((asItWas, newId) => setChordLength(asItWas, first, beats, newId));
	return (
		<>
			<ValueSlider
				label="Length"
				reading={describeLength(chord.lengthBeats, song.timeSig)}
				value={chord.lengthBeats}
				min={MIN_CHORD_BEATS}
				max={Math.max(first.lengthBeats, SLIDER_BARS * barBeats(song))}
				step={MIN_CHORD_BEATS}
				onChange={change}
			/>
			<Grid columns={2} gap={8}>
				{USUAL_LENGTHS[song.timeSig].map((beats) => (
					<Chip
						key={beats}
						label={describeLength(beats, song.timeSig)}
						selected={beats === chord.lengthBeats}
						onPress={() => change(beats)}
					/>
				))}
			</Grid>
		</>
	);
}

export function LengthSheet({ song, ...sheet }: SongSheetProps): ReactNode {
	const chord = useSelectedBlock()?.chord;
	useOneUndoStep(sheet.open);
	return (
		<Sheet
			title="Chord length"
			subtitle="A longer chord takes time from the next. A shorter one leaves a gap."
			{...sheet}
		>
			{chord && <LengthControl song={song} chord={chord} />}
		</Sheet>
	);
}
