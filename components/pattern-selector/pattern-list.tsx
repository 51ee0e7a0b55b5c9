import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PART_LOOKS } from '@/components/chord/part-looks';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { INSTRUMENTS } from '@domain/accompaniment/instrument';
import type { Pattern } from '@domain/accompaniment/patterns/pattern';
import { genrePatterns, type Genre } from '@domain/accompaniment/patterns/pattern-library';
import type { Part } from '@domain/song/song';
import type { TimeSig } from '@domain/theory/meter';
import { PatternRow } from './pattern-row';
import { PreviewCursor } from './preview-cursor';
import { RhythmPicture } from './rhythm-picture';

interface PatternListProps {
	readonly genre: Genre;
	readonly part: Part;
	readonly timeSig: TimeSig;
	/** Null where the part is off, and undefined where it changes within the bars. */
	readonly patternId: string | null | undefined;
	readonly onChoose: (patternId: string | null) => void;
}

function detailOf({ instrument, swing }: Pattern): string {
	const { name } = INSTRUMENTS[instrument];
	return swing ? `${name}, swung` : name;
}

export function PatternList({
	genre,
	part,
	timeSig,
	patternId,
	onChoose,
}: PatternListProps): ReactNode {
	const { noun } = PART_LOOKS[part];
	const title = `${genre.name} ${noun}`;
	return (
		<View>
			<View style={styles.heading}>
				<SectionTitle>{title}</SectionTitle>
				<Text variant="bodySmall" color="onSurfaceVariant">
					Best near {genre.tempo} BPM
				</Text>
			</View>
			<View role="radiogroup" aria-label={title}>
				{genrePatterns(genre.id, part, timeSig).map((pattern) => (
					<PatternRow
						key={pattern.id}
						title={pattern.name}
						detail={detailOf(pattern)}
						checked={pattern.id === patternId}
						onPress={() => onChoose(pattern.id)}
					>
						<RhythmPicture pattern={pattern} />
						{pattern.id === patternId && <PreviewCursor timeSig={timeSig} />}
					</PatternRow>
				))}
				<PatternRow
					title="Off"
					detail={`No ${noun}`}
					checked={patternId === null}
					onPress={() => onChoose(null)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		paddingTop: 4,
		paddingBottom: 8,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		columnGap: 12,
	},
});
