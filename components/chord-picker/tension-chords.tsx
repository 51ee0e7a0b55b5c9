import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { Grid } from '@/components/ui/grid';
import { GUTTER } from '@/lib/theme/shapes';
import { memoise } from '@domain/memoise';
import { tensionChords, type TensionFamily } from '@domain/theory/catalogue/tensions';
import { diatonicTriads } from '@domain/theory/diatonic';
import { keyId, scaleDegree, type Key } from '@domain/theory/key';
import { qualityOf } from '@domain/theory/quality';
import type { PitchClass } from '@domain/units';
import { ChordList, type ChordListProps } from './chord-list';
import { GroupLine } from './group-line';
import type { TileGroup } from './tile-rows';

interface TensionChordsProps extends ChordListProps {
	readonly root: PitchClass;
}

const FAMILY_WORDS: Readonly<Record<TensionFamily, string>> = {
	7: 'richer',
	9: 'fuller',
	11: 'wider',
	13: 'richest',
	sus: 'floating',
	add: 'sweeter',
	other: 'in scale',
};

const familiesOn = memoise(
	([key, degree]: [Key, number]): TileGroup[] =>
		tensionChords(key, degree).map(({ family, chords }) => ({
			title: family,
			aside: FAMILY_WORDS[family],
			columns: Math.min(2, chords.length),
			tiles: chords.map((chord) => ({
				chord,
				caption: qualityOf(chord.quality).description,
			})),
		})),
	([key, degree]) => `${keyId(key)} ${degree}`,
);

/** One degree at a time, family by family. Touching a degree picks its triad. */
export function TensionChords({ root, ...list }: TensionChordsProps): ReactNode {
	const { songKey, onPress } = list;
	const triads = diatonicTriads(songKey);
	const degree = Math.max(0, scaleDegree(root, songKey));
	const groups = familiesOn([songKey, degree]);
	return (
		<>
			<GroupLine>The key’s chords with extra notes in them.</GroupLine>
			<View style={styles.degrees}>
				<Grid columns={triads.length} gap={3}>
					{triads.map((triad, index) => (
						<ChordTile
							key={triad.root}
							chord={triad}
							songKey={songKey}
							columns={triads.length}
							selected={index === degree}
							onPress={onPress}
						/>
					))}
				</Grid>
			</View>
			<ChordList groups={groups} {...list} />
		</>
	);
}

const styles = StyleSheet.create({ degrees: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
