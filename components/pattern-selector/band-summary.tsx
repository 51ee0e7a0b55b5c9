import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PART_LOOKS } from '@/components/song-controls/part-looks';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import type { PatternVisit } from '@/hooks/use-pattern-selector';
import { useServices } from '@/hooks/use-services';
import { describeTrack } from '@domain/accompaniment/describe-track';
import { INSTRUMENTS } from '@domain/accompaniment/instrument';
import { sameBars } from '@domain/song/bar-range';
import { allBars, PARTS } from '@domain/song/song';
import { PatternRow } from './pattern-row';

/** What each part of the whole band plays. A row leads to that part's card. */
export function BandSummary({ song, bars }: Pick<PatternVisit, 'song' | 'bars'>): ReactNode {
	const { patternSelector } = useServices();
	return (
		<>
			{PARTS.map((part) => {
				const { title, icon } = PART_LOOKS[part];
				const { name, level, pattern } = describeTrack(song, bars, part);
				const player = pattern ? INSTRUMENTS[pattern.instrument].name : title;
				return (
					<PatternRow
						key={part}
						title={name}
						detail={level ? `${player}, ${level}` : player}
						leading={<Icon icon={icon} size={22} color="onSurfaceVariant" />}
						pattern={pattern}
						onPress={() => patternSelector.showCard(part)}
					/>
				);
			})}
			{!sameBars(bars, allBars(song)) && (
				<Button
					kind="text"
					label="Use for the whole song"
					onPress={patternSelector.spreadBand}
					style={styles.spread}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({ spread: { marginTop: 8 } });
