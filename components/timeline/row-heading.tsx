import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADING_HEIGHT, type Heading } from '@/components/lead-sheet/song-layout';
import { HeadingLine } from '@/components/ui/heading-line';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import { bandAt } from '@domain/song/band';
import { describeBars } from '@domain/song/bar-range';
import { sectionLabel } from '@domain/song/sections/sections';
import type { Section, Song } from '@domain/song/song';
import { capitalised, counted } from '@domain/wording';
import { describeTracksOff } from './tracks-off';

interface RowHeadingProps extends Heading {
	readonly song: Song;
	readonly top: number;
	readonly onPress: (section: Section | null) => void;
}

/** A section's name, band and words. A song with no sections has its length and band there. */
export function RowHeading({ song, section, words, top, onPress }: RowHeadingProps): ReactNode {
	const band = bandTitle([bandAt(song, section?.fromBar ?? 0)]);
	const name = section ? sectionLabel(song, section) : counted(song.bars, 'bar');
	const details = [band, section && capitalised(section.energy), describeTracksOff(song)].filter(
		Boolean,
	);
	const spoken = section ? describeBars(section) : 'repeat, insert or delete bars';
	return (
		<Touchable
			testID="heading"
			aria-label={[name, ...details, spoken, words.text].filter(Boolean).join(', ')}
			onPress={() => onPress(section)}
			style={[styles.heading, { top }]}
		>
			<HeadingLine name={name} detail={details.join(' · ')} style={styles.line}>
				<Icon icon={Ellipsis} size={20} color="onSurfaceVariant" />
			</HeadingLine>
			{words.lines > 0 && (
				<Text color="onSurfaceVariant" numberOfLines={words.lines}>
					{words.text}
				</Text>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	heading: { position: 'absolute', left: 2, right: 2 },
	line: { height: HEADING_HEIGHT, paddingTop: 14, paddingRight: 2 },
});
