import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { LiveText } from '@/components/ui/live-text';
import { SearchField } from '@/components/ui/search-field';
import { SongBanners } from '@/components/ui/song-banners';
import { useProgressionSearch } from '@/hooks/forms/use-progression-search';
import { GUTTER } from '@/lib/theme/shapes';
import type { Progression } from '@domain/song/progressions/progression';
import type { ProgressionStyle } from '@domain/song/progressions/progression-style';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';
import { NoMatches } from './no-matches';
import { ProgressionList } from './progression-list';
import type { RowActions } from './progression-row';
import { StyleChips } from './style-chips';

interface ProgressionFinderProps extends RowActions {
	readonly playing?: Progression;
	/** Offered when nothing is found. */
	readonly onBuild?: () => void;
}

/** The list of famous progressions, under its search field and styles. */
export function ProgressionFinder({
	onBuild,
	onPreview,
	...list
}: ProgressionFinderProps): ReactNode {
	const [query, setQuery] = useState('');
	const [style, setStyle] = useState<ProgressionStyle | null>(null);
	const { matches, foundOnly, inAllStyles } = useProgressionSearch(query, style);

	function preview(match: ProgressionMatch): void {
		onPreview(match);
		Keyboard.dismiss();
	}

	return (
		<View style={styles.finder}>
			<SearchField
				label="Search progressions"
				placeholder={
					useIsCrowded() ? 'Mood, song or chords' : 'Mood, style, song or chords'
				}
				value={query}
				onChangeText={setQuery}
				style={styles.gutters}
			/>
			<StyleChips value={style} onChange={setStyle} />
			<SongBanners style={styles.gutters} />
			{foundOnly && (
				<LiveText variant="bodySmall" color="onSurfaceVariant" style={styles.gutters}>
					{`No exact match. Showing “${foundOnly}”.`}
				</LiveText>
			)}
			{matches.length > 0 ? (
				<ProgressionList matches={matches} onPreview={preview} {...list} />
			) : (
				<NoMatches
					chosenStyle={style}
					inAllStyles={inAllStyles}
					onAllStyles={() => setStyle(null)}
					onShowAll={() => {
						setQuery('');
						setStyle(null);
					}}
					onBuild={onBuild}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	finder: { flex: 1, gap: 6 },
	gutters: { marginHorizontal: GUTTER },
});
