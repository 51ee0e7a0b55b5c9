import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PART_LOOKS } from '@/components/song-controls/part-looks';
import type { PatternVisit } from '@/hooks/use-pattern-selector';
import { useServices } from '@/hooks/use-services';
import { NO_PATTERN } from '@domain/accompaniment/describe-track';
import { INSTRUMENTS } from '@domain/accompaniment/instrument';
import type { Pattern } from '@domain/accompaniment/patterns/pattern';
import { genrePatterns, type Genre } from '@domain/accompaniment/patterns/pattern-library';
import { unchangingParts } from '@domain/song/band-runs';
import { describeBars } from '@domain/song/bar-range';
import type { Part } from '@domain/song/song';
import { PatternRow } from './pattern-row';

interface PatternListProps extends Pick<PatternVisit, 'song' | 'bars'> {
	readonly part: Part;
	readonly genre: Genre;
}

function detailOf({ instrument, swing }: Pattern): string {
	const { name } = INSTRUMENTS[instrument];
	return swing ? `${name}, swung` : name;
}

export function PatternList({ song, bars, part, genre }: PatternListProps): ReactNode {
	const { patternSelector } = useServices();
	const { noun } = PART_LOOKS[part];
	const chosenId = unchangingParts(song, bars)[part];
	const choose = (patternId: string | null): void =>
		patternSelector.choose({ bars, patterns: { [part]: patternId } });
	return (
		<View role="radiogroup" aria-label={`${genre.name} ${noun}`}>
			{genrePatterns(genre.id, part, song.timeSig).map((pattern) => (
				<PatternRow
					key={pattern.id}
					title={pattern.name}
					detail={detailOf(pattern)}
					pattern={pattern}
					checked={pattern.id === chosenId}
					onPress={() => choose(pattern.id)}
				/>
			))}
			<PatternRow
				title={NO_PATTERN}
				detail={`No ${noun} in ${describeBars(bars)}`}
				checked={chosenId === null}
				onPress={() => choose(null)}
			/>
		</View>
	);
}
