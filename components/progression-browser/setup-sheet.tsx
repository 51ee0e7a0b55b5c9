import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyChooser } from '@/components/song-controls/key-chooser';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/section-title';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { setupOf, type ProgressionSetup } from '@domain/accompaniment/progression-song';
import { progressionKey } from '@domain/song/progressions/progression';
import { describeHeardIn } from '@domain/song/progressions/progression-text';
import { describeTempo } from '@domain/song/tempo';
import { keyName } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { ChordStrip } from './chord-strip';

interface SetupSheetProps extends OverlayProps {
	readonly setup: ProgressionSetup;
	readonly playing: boolean;
	readonly onChange: (setup: ProgressionSetup) => void;
	readonly onPlayFrom: (beat: Beats) => void;
	readonly onStop: () => void;
	readonly onCreate: () => void;
}

const SONGS_NAMED = 3;

/** Asks for the key and genre. Both are preset, so one tap is enough. */
export function SetupSheet({
	setup,
	playing,
	onChange,
	onPlayFrom,
	onStop,
	onCreate,
	...sheet
}: SetupSheetProps): ReactNode {
	const { progression, keyRoot, genre, tempo } = setup;
	const { name, about, heardIn, timeSig } = progression;
	return (
		<Sheet hasOwnStop title={name} subtitle={about} {...sheet}>
			<View style={styles.section}>
				<ChordStrip setup={setup} onPlayFrom={onPlayFrom} />
				{heardIn.length > 0 && (
					<Text variant="bodySmall" color="onSurfaceVariant">
						{describeHeardIn(heardIn.slice(0, SONGS_NAMED))}
					</Text>
				)}
			</View>
			<View style={styles.section}>
				<SectionTitle>Key · {keyName(progressionKey(progression, keyRoot))}</SectionTitle>
				<KeyChooser
					value={progressionKey(progression, keyRoot)}
					onChange={(root) => onChange({ ...setup, keyRoot: root })}
				/>
			</View>
			<View style={styles.section}>
				<SectionTitle>Genre · {describeTempo(tempo, timeSig)}</SectionTitle>
				<View style={styles.edgeToEdge}>
					<Segmented
						scrollable
						label="Genre"
						options={genresFor(timeSig).map((each) => ({
							value: each.id,
							label: each.name,
						}))}
						value={genre.id}
						onChange={(genreId) => onChange(setupOf(progression, keyRoot, genreId))}
					/>
				</View>
			</View>
			<View style={styles.buttons}>
				<Button
					kind="neutral"
					icon={playing ? Square : Play}
					label={playing ? 'Stop' : 'Preview'}
					onPress={playing ? onStop : () => onPlayFrom(0)}
					style={styles.preview}
				/>
				<Button grow label="Create song" onPress={onCreate} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	section: { gap: 8 },
	edgeToEdge: { marginHorizontal: -GUTTER },
	buttons: { flexDirection: 'row', gap: 8, paddingTop: 4 },
	preview: { minWidth: 124 },
});
