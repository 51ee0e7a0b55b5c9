import Library from 'lucide-react-native/icons/library';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Footer } from '@/components/ui/footer';
import { Frozen } from '@/components/ui/frozen';
import { MenuItems } from '@/components/ui/menu-sheet';
import { PanelSheet } from '@/components/ui/panel-sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SongBanners } from '@/components/ui/song-banners';
import { useLingering } from '@/hooks/timing/use-lingering';
import { useSectionAdder } from '@/hooks/use-section-adder';
import { useServices } from '@/hooks/use-services';
import { DURATION } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { offeredNames } from '@domain/form/section-choices';
import { barForSection } from '@domain/song/sections/placing';
import { describeSectionPlace, nameInSentence } from '@domain/song/sections/section-text';
import type { Song } from '@domain/song/song';
import { ChoiceCard } from './choice-card';

interface AddSectionProps extends OverlayProps {
	readonly song: Song;
	readonly onBrowse: () => void;
}

const TITLE = 'Add a section';
/** The song's title stays in view above the sheet. */
const PEEK = 72;

function Choices({ song, onBrowse, onClose }: Omit<AddSectionProps, 'open'>): ReactNode {
	const { sectionAdder } = useServices();
	const { name, choices, chosen } = useSectionAdder();
	const names = offeredNames(song);
	const place = describeSectionPlace(song, barForSection(song, name));
	return (
		<>
			<SheetHeader title={TITLE} subtitle={`It goes ${place}.`} onClose={onClose} />
			<ChoiceChips
				labels={names}
				chosen={names.indexOf(name)}
				onChoose={(index) => sectionAdder.offer(names[index])}
			/>
			<ScrollView key={name}>
				<View style={styles.cards}>
					<SongBanners />
					{choices.map((choice, index) => (
						<ChoiceCard
							key={index}
							song={song}
							choice={choice}
							selected={choice === chosen}
						/>
					))}
				</View>
				<MenuItems
					onClose={onClose}
					items={[
						{
							icon: Library,
							label: 'A famous progression',
							leadsOn: true,
							onPress: onBrowse,
						},
						{ icon: SquareDashed, label: 'Empty bars', onPress: sectionAdder.addEmpty },
					]}
				/>
			</ScrollView>
			<Footer>
				<Button
					grow
					label={`Add ${nameInSentence(name)}`}
					onPress={() => sectionAdder.addChosen() && onClose()}
				/>
			</Footer>
		</>
	);
}

export function AddSectionSheet({ open, ...props }: AddSectionProps): ReactNode {
	const { sectionAdder } = useServices();
	useEffect(() => (open ? sectionAdder.stop : undefined), [open, sectionAdder]);
	if (!useLingering(open, DURATION.long)) return null;
	return (
		<PanelSheet open={open} onClose={props.onClose} label={TITLE} peek={PEEK}>
			<Frozen when={!open}>
				<Choices {...props} />
			</Frozen>
		</PanelSheet>
	);
}

const styles = StyleSheet.create({
	cards: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 10 },
});
