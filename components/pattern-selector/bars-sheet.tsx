import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRangeControl } from '@/components/ui/bar-range-control';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { describeBand } from '@domain/accompaniment/patterns/pattern-library';
import { bandSections } from '@domain/song/band-sections';
import { describeBars } from '@domain/song/bar-range';
import { loopBars, loopsWholeSong } from '@domain/song/loop';
import { allBars, type BarRange, type Song } from '@domain/song/song';

export const WHOLE_SONG = 'Whole song';

export interface BarsProps {
	readonly song: Song;
	readonly bars: BarRange;
	readonly onChange: (bars: BarRange) => void;
}

/** The ranges that a song already has: all of it, its loop, and the stretch of each band. */
function Shortcuts({ song, bars, onChange }: BarsProps): ReactNode {
	const sections = bandSections(song);
	const parts = [
		...(loopsWholeSong(song) ? [] : [{ ...loopBars(song), name: 'Loop' }]),
		...(sections.length > 1 ? sections : []).map((section) => ({
			...section,
			name: describeBand(section.band).title,
		})),
	];
	const shortcuts = [
		{ ...allBars(song), label: WHOLE_SONG },
		...parts.map((part) => ({ ...part, label: `${part.name}, ${describeBars(part)}` })),
	];
	return (
		<View style={styles.shortcuts}>
			{shortcuts.map(({ label, fromBar, toBar }) => (
				<Chip
					key={label}
					label={label}
					selected={fromBar === bars.fromBar && toBar === bars.toBar}
					onPress={() => onChange({ fromBar, toBar })}
				/>
			))}
		</View>
	);
}

export function BarsSheet({
	open,
	onClose,
	song,
	bars,
	onChange,
}: BarsProps & OverlayProps): ReactNode {
	return (
		<Sheet
			open={open}
			onClose={onClose}
			title="Apply to"
			subtitle="Give a verse or a chorus a band of its own."
		>
			<Shortcuts song={song} bars={bars} onChange={onChange} />
			<BarRangeControl bars={bars} songBars={song.bars} onChange={onChange} />
			<Button label="Done" onPress={onClose} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
