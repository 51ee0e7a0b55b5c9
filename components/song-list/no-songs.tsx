import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsPastFirstPaint } from '@/hooks/timing/use-is-past-first-paint';
import { useServices } from '@/hooks/use-services';
import { chordOn, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';

const C_MAJOR: Key = { root: 0, scale: 'major' };
/** C G Am F sound well in any order. */
const FIRST_CHORDS = [chordOn(0, 'maj'), chordOn(7, 'maj'), chordOn(9, 'm'), chordOn(5, 'maj')];

function FirstChords(): ReactNode {
	const { playback } = useServices();
	const [heard, setHeard] = useState<Chord>();
	const isDrawn = useIsPastFirstPaint();
	useEffect(() => {
		if (isDrawn) playback.prepare();
	}, [isDrawn, playback]);

	function sound(chord: Chord): void {
		playback.auditionAlone(chord);
		setHeard(chord);
	}

	return (
		<View style={styles.tiles}>
			{FIRST_CHORDS.map((chord) => (
				<ChordTile
					key={chord.root}
					chord={chord}
					songKey={C_MAJOR}
					selected={chord === heard}
					onPress={sound}
					style={styles.tile}
				/>
			))}
		</View>
	);
}

/** The first screen that anyone sees. It makes music before it asks for anything. */
export function NoSongs({ onNewSong }: { readonly onNewSong: () => void }): ReactNode {
	const { fileOpener } = useServices();
	return (
		<EmptyState
			title="No songs yet"
			message="Tap these chords, in any order. Then start a song, and hear a band play it."
		>
			<FirstChords />
			<View style={styles.buttons}>
				<Button label="New Song" icon={Plus} onPress={onNewSong} style={styles.newSong} />
				<Button label="Open a song or backup file" kind="text" onPress={fileOpener.pick} />
			</View>
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	tiles: { width: '100%', maxWidth: 320, marginVertical: 8, flexDirection: 'row', gap: 8 },
	tile: { flex: 1, minHeight: 88 },
	buttons: { width: '100%', maxWidth: 320, marginTop: 8, gap: 4 },
	newSong: { minHeight: 56 },
});
