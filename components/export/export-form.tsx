import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Group } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useExport } from '@/hooks/use-export';
import { GUTTER } from '@/lib/theme/shapes';
import { EXPORT_TRACKS } from '@domain/midi/export-tracks';
import { trackContents } from '@domain/midi/track-contents';
import type { Song } from '@domain/song/song';
import { FileCard } from './file-card';
import { TrackList } from './track-list';

interface ExportFormProps {
	readonly song: Song;
}

function whyOff(song: Song): string {
	const isSilent = EXPORT_TRACKS.every((track) => trackContents(song, track).isEmpty);
	return isSilent ? 'Add a chord or a melody first' : 'Tick at least one track';
}

export function ExportForm({ song }: ExportFormProps): ReactNode {
	const { name, setName, tracks, setTicked, isExporting, error, exportFile } = useExport(song);
	const hasTracks = tracks.length > 0;
	return (
		<>
			<ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
				<Group>
					<FileCard song={song} typedName={name} />
				</Group>
				<TextField
					label="File name"
					value={name}
					onChangeText={setName}
					autoCorrect={false}
				/>
				<TrackList song={song} ticked={tracks} onChange={setTicked} />
				<Text variant="bodySmall" color="onSurfaceVariant">
					A MIDI file holds your song’s notes, not a recording. Other music software can
					play it, change its sounds or print it as a score.
				</Text>
			</ScrollView>
			<Footer
				above={
					error !== null &&
					hasTracks && (
						<Banner message={error} action={{ label: 'Retry', onPress: exportFile }} />
					)
				}
			>
				{hasTracks ? (
					<Button
						grow
						label="Export MIDI"
						icon={Share}
						disabled={isExporting}
						onPress={exportFile}
					/>
				) : (
					<Button
						grow
						label={whyOff(song)}
						kind="neutral"
						disabled
						onPress={exportFile}
						style={styles.legible}
					/>
				)}
			</Footer>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8, gap: 16 },
	legible: { opacity: 1 },
});
