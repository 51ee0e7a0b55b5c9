import { useState, type ReactNode } from 'react';
import { ChordTile } from '@/components/chord/chord-tile';
import { KeyChooser } from '@/components/song-controls/key-chooser';
import { Grid } from '@/components/ui/grid';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { mainChords } from '@domain/song/main-chords';
import { keyOf, spanOfBar } from '@domain/song/song';
import { keyName } from '@domain/theory/key';
import type { SongProps, SongSheetProps } from './destinations';

const WAYS = [
	{ value: 'transpose', label: 'Move the song' },
	{ value: 'renameKey', label: 'Keep the notes' },
] as const;

/** Of one length, so that the sheet keeps its height. */
const EXPLANATIONS = {
	transpose: 'Chords and melody move together, higher or lower. Good for fitting a voice.',
	renameKey: 'Only the key is renamed. Choose the note on which the song feels at home.',
};

function KeyChoices({ song }: SongProps): ReactNode {
	const { audibleEdits, playback } = useServices();
	const [way, setWay] = useState<keyof typeof EXPLANATIONS>('transpose');
	const chords = mainChords(song);
	return (
		<>
			<Segmented label="How the key changes" options={WAYS} value={way} onChange={setWay} />
			<Text color="onSurfaceVariant">{EXPLANATIONS[way]}</Text>
			<KeyChooser value={keyOf(song)} onChange={audibleEdits[way]} />
			{chords.length > 0 && (
				<Grid columns={4}>
					{chords.map((chord, place) => (
						<ChordTile
							key={place}
							chord={chord}
							songKey={keyOf(song)}
							onPress={() => playback.audition(spanOfBar(song, 0), chord)}
						/>
					))}
				</Grid>
			)}
		</>
	);
}

/** The song's main chords show what each way does: their names change, or only their colours. */
export function KeySheet({ song, ...sheet }: SongSheetProps): ReactNode {
	useOneUndoStep(sheet.open);
	return (
		<Sheet title="Key" subtitle={keyName(keyOf(song))} {...sheet}>
			<KeyChoices song={song} />
		</Sheet>
	);
}
