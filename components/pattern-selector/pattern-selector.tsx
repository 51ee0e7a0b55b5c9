import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelSheet, useIsPanelDrawn, useIsPanelOpen } from '@/components/ui/panel-sheet';
import { Segmented } from '@/components/ui/segmented';
import { SHEET_TOP_GAP, type OverlayProps } from '@/components/ui/sheet-frame';
import { SongBanners } from '@/components/ui/song-banners';
import { usePatternVisit, type PatternVisit } from '@/hooks/use-pattern-selector';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { BandSummary } from './band-summary';
import { CardDetail } from './card-detail';
import { InstrumentList } from './instrument-list';
import { PartCards } from './part-cards';
import { PatternList } from './pattern-list';
import { SelectorFooter } from './selector-footer';
import { SelectorHeader } from './selector-header';

/** Enough for the longest list. On a taller phone the song stays in view above. */
const SHEET_HEIGHT = 630;

function CardList({ visit }: { readonly visit: PatternVisit }): ReactNode {
	const { song, bars, card, genre } = visit;
	if (card === 'band') return <BandSummary song={song} bars={bars} />;
	if (card === 'melody') return <InstrumentList chosen={song.melodyInstrument} />;
	return genre && <PatternList song={song} bars={bars} part={card} genre={genre} />;
}

/** The state lives inside the sheet, so that a tap does not render the sheet itself again. */
function SelectorPanel({ onClose }: Pick<OverlayProps, 'onClose'>): ReactNode {
	const styles = useStyles();
	const { patternSelector } = useServices();
	const visit = usePatternVisit(useIsPanelOpen());
	if (!useIsPanelDrawn() || !visit) return null;
	const { song, bars, card, genre } = visit;
	const genres = genresFor(song.timeSig);

	function apply(): void {
		patternSelector.apply();
		onClose();
	}

	return (
		<>
			<SelectorHeader
				song={song}
				bars={bars}
				onChange={patternSelector.showBars}
				onClose={onClose}
			/>
			<PartCards visit={visit} />
			<View style={styles.page}>
				{card !== 'melody' && (
					<Segmented
						scrollable
						label="Genre"
						options={genres.map(({ name }, index) => ({ value: index, label: name }))}
						value={genres.findIndex((each) => each === genre)}
						onChange={(index) => patternSelector.showGenre(genres[index])}
					/>
				)}
				<ScrollView key={card} contentContainerStyle={styles.list}>
					<SongBanners style={styles.banner} />
					<CardList visit={visit} />
				</ScrollView>
				<View style={styles.detail}>
					<CardDetail visit={visit} />
				</View>
			</View>
			<SelectorFooter onToggleSound={patternSelector.toggleSound} onApply={apply} />
		</>
	);
}

/** Chooses the band of the open song or of some of its bars, and how each track sounds. */
export function PatternSelector({ open, onClose }: OverlayProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets();
	const spare = useWindowDimensions().height - top - bottom - SHEET_HEIGHT;
	return (
		<PanelSheet
			open={open}
			onClose={onClose}
			label="Pattern"
			peek={Math.max(SHEET_TOP_GAP, spare)}
		>
			<SelectorPanel onClose={onClose} />
		</PanelSheet>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { flex: 1, paddingTop: 12, backgroundColor: colors.surfaceRaised },
	list: { paddingHorizontal: GUTTER, paddingTop: 8 },
	banner: { marginBottom: 8 },
	detail: {
		minHeight: 62,
		marginHorizontal: GUTTER,
		borderTopWidth: 1,
		borderColor: colors.surfaceContainer,
		justifyContent: 'center',
	},
}));
