import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { SongCover } from '@/components/ui/cover/cover';
import { Text } from '@/components/ui/text';
import { loopReminder, type ExportPlan } from '@domain/export/export-plan';
import { describeDuration, describeKeyAndTempo } from '@domain/song/describe-song';
import { keyOf } from '@domain/song/song';
import { SongTitle } from './song-title';

const SMALL_COVER = 80;
const COVER_SHARE_OF_HEIGHT = 0.19;

/** The song as a record sleeve. On a small phone it lies on its side, to keep the choices in view. */
export function SongHeading({ plan }: { readonly plan: ExportPlan }): ReactNode {
	const isShort = useIsShortScreen();
	const { height } = useWindowDimensions();
	const { song } = plan;
	const times = plan.format === 'audio' ? plan.times : 1;
	const duration = describeDuration({ ...song, bars: times * song.bars });
	const reminder = loopReminder(song);
	const aligned = !isShort && styles.centred;
	return (
		<View style={[styles.heading, isShort && styles.sideways]}>
			<SongCover
				song={song}
				size={isShort ? SMALL_COVER : Math.round(height * COVER_SHARE_OF_HEIGHT)}
			/>
			<View style={styles.words}>
				<SongTitle title={song.title} centred={!isShort} />
				<Text color="onSurfaceVariant" style={aligned}>
					{`${describeKeyAndTempo(keyOf(song), song.tempo)} · ${duration}`}
				</Text>
				{reminder && (
					<Text variant="bodySmall" color="onSurfaceVariant" style={aligned}>
						{reminder}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: 'center', gap: 12, paddingBottom: 4 },
	sideways: { flexDirection: 'row', gap: 16 },
	words: { flexShrink: 1, maxWidth: '100%' },
	centred: { textAlign: 'center' },
});
