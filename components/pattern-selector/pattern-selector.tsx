import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { Frozen } from '@/components/ui/frozen';
import { PanelSheet, useIsPanelDrawn, useIsPanelOpen } from '@/components/ui/panel-sheet';
import { Segmented } from '@/components/ui/segmented';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { SongBanners } from '@/components/ui/song-banners';
import { usePatternSelector, type PatternSelection } from '@/hooks/use-pattern-selector';
import { GUTTER } from '@/lib/theme/shapes';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { PARTS } from '@domain/song/song';
import { PartCards } from './part-cards';
import { PatternList } from './pattern-list';
import { SelectorFooter } from './selector-footer';
import { SelectorHeader } from './selector-header';

interface SelectorContentProps {
	readonly selection: PatternSelection;
	readonly onClose: () => void;
}

/** The song's title and tempo stay in view above the sheet. */
const EDITOR_BAR_HEIGHT = 124;

function SelectorContent({ selection, onClose }: SelectorContentProps): ReactNode {
	const { song, bars, band, genre, part, choose } = selection;
	const genres = genresFor(song.timeSig);
	const wholeBand = genreBand(genre.id, song.timeSig);
	const hasWholeBand = PARTS.every((each) => band[each] === wholeBand[each]);

	function apply(): void {
		selection.apply();
		onClose();
	}

	return (
		<>
			<SelectorHeader
				song={song}
				bars={bars}
				onChange={selection.setBars}
				onClose={onClose}
			/>
			<Segmented
				scrollable
				label="Genre"
				options={genres.map(({ name }, index) => ({ value: index, label: name }))}
				value={genres.indexOf(genre)}
				onChange={(index) => selection.showGenre(genres[index])}
			/>
			<ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
				<SongBanners />
				<Button
					kind="tonal"
					icon={hasWholeBand ? Check : Users}
					label={`${useIsCrowded() ? 'Whole' : 'Use the whole'} ${genre.name} band`}
					aria-label={`Use the whole ${genre.name} band`}
					selected={hasWholeBand}
					onPress={() => choose(wholeBand)}
				/>
				<PartCards band={band} shownPart={part} onShow={selection.showPart} />
				<PatternList
					genre={genre}
					part={part}
					timeSig={song.timeSig}
					patternId={band[part]}
					onChoose={(patternId) => choose({ [part]: patternId })}
				/>
			</ScrollView>
			<SelectorFooter onTogglePreview={selection.togglePreview} onApply={apply} />
		</>
	);
}

/** The state lives inside the sheet, so that a tap does not render the sheet itself again. */
function SelectorPanel({ onClose }: Pick<OverlayProps, 'onClose'>): ReactNode {
	const open = useIsPanelOpen();
	const selection = usePatternSelector(open);
	if (!useIsPanelDrawn() || !selection) return null;
	return (
		<Frozen when={!open}>
			<SelectorContent selection={selection} onClose={onClose} />
		</Frozen>
	);
}

/** Chooses the band of the open song, or of some of its bars. */
export function PatternSelector({ open, onClose }: OverlayProps): ReactNode {
	return (
		<PanelSheet open={open} onClose={onClose} label="Pattern" peek={EDITOR_BAR_HEIGHT}>
			<SelectorPanel onClose={onClose} />
		</PanelSheet>
	);
}

const styles = StyleSheet.create({
	scroller: { marginTop: 10 },
	content: { paddingHorizontal: GUTTER, gap: 10 },
});
