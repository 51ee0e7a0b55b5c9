import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Layer } from '@/components/ui/layer';
import { Segmented } from '@/components/ui/segmented';
import { useCloseWarning } from '@/hooks/use-close-warning';
import { useExporter, useExportPlan } from '@/hooks/use-export';
import { useServices } from '@/hooks/use-services';
import { DISABLED_OPACITY } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { mayRepeat } from '@domain/export/export-plan';
import type { Song } from '@domain/song/song';
import { ExportFooter } from './export-footer';
import { FileOptions } from './file-options';
import { FormatList } from './format-list';
import { SheetPreview } from './sheet-preview';
import { SongHeading } from './song-heading';

const GAP = 10;
const TIMES = [
	{ value: 1, label: 'Once through' },
	{ value: 2, label: '2 times' },
	{ value: 4, label: '4 times' },
];

export function ExportForm({ song }: { readonly song: Song }): ReactNode {
	const { exporter } = useServices();
	const { plan, fileName } = useExportPlan(song);
	const isRendering = useExporter(({ progress }) => progress !== null);
	useCloseWarning(isRendering);
	const animated = !useReducedMotion();
	const scroller = useRef<ScrollView>(null);
	const choicesTop = useRef(0);
	/** Where to scroll to once there is room, among the choices. */
	const unfoldedAt = useRef<number | null>(null);

	function showUnfolded(): void {
		if (unfoldedAt.current === null) return;
		scroller.current?.scrollTo({ y: choicesTop.current + unfoldedAt.current - GAP, animated });
		unfoldedAt.current = null;
	}

	return (
		<>
			<ScrollView
				ref={scroller}
				contentContainerStyle={styles.content}
				keyboardShouldPersistTaps="handled"
				onContentSizeChange={showUnfolded}
			>
				<SongHeading plan={plan} />
				<Layer
					inReach={!isRendering}
					onLayout={({ nativeEvent }) => (choicesTop.current = nativeEvent.layout.y)}
					style={[styles.choices, isRendering && styles.locked]}
				>
					<FormatList plan={plan} />
					{plan.format === 'audio' && mayRepeat(song) && (
						<Segmented
							label="Times that the song is played"
							options={TIMES}
							value={plan.times}
							onChange={(times) => exporter.choose({ times })}
						/>
					)}
					<FileOptions
						plan={plan}
						fileName={fileName}
						onUnfold={(top) => (unfoldedAt.current = top)}
					/>
					{plan.format === 'sheet' && <SheetPreview song={song} />}
				</Layer>
			</ScrollView>
			<ExportFooter plan={plan} />
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP },
	choices: { gap: GAP },
	locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
