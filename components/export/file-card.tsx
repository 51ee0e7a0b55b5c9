import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChordArtwork } from '@/components/chord/chord-artwork';
import { ListRow } from '@/components/ui/list-row';
import { midiFileName } from '@domain/midi/file-name';
import { counted } from '@domain/plural';
import { keyOf, type Song } from '@domain/song/song';
import { keyName } from '@domain/theory/key';

interface FileCardProps {
	readonly song: Song;
	readonly typedName: string;
}

/** The file as it will be named, which shows as one types what a file name cannot hold. */
export function FileCard({ song, typedName }: FileCardProps): ReactNode {
	const key = keyOf(song);
	return (
		<ListRow
			leading={<ChordArtwork chords={song.chords} songKey={key} />}
			title={midiFileName(typedName)}
			subtitle={[keyName(key), `${song.tempo} BPM`, counted(song.bars, 'bar')].join(' · ')}
			style={styles.card}
		/>
	);
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
