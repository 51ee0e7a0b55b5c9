import { useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ChordPicker } from '@/components/chord-picker/chord-picker';
import { ColourKey } from '@/components/editor/colour-key';
import type { Destination } from '@/components/editor/destinations';
import { EditorActions } from '@/components/editor/editor-actions';
import { EditorDock } from '@/components/editor/editor-dock';
import { EditorSheets } from '@/components/editor/editor-sheets';
import { KeyHint } from '@/components/editor/key-hint';
import { LoopStrip } from '@/components/editor/loop-strip';
import { NextChords } from '@/components/editor/next-chords';
import { NextSteps } from '@/components/editor/next-steps';
import { TransportBar } from '@/components/editor/transport-bar';
import { USUAL_BARS_PER_ROW, ZoomSheet } from '@/components/editor/zoom-sheet';
import { NoteEditor } from '@/components/note-editor/note-editor';
import { PatternSelector } from '@/components/pattern-selector/pattern-selector';
import { Timeline, type TimelineHandle } from '@/components/timeline/timeline';
import { Screen } from '@/components/ui/screen';
import { SongBanners } from '@/components/ui/song-banners';
import { ClearOfToast } from '@/components/ui/toast-clearance';
import { useElapsed } from '@/hooks/timing/use-elapsed';
import { useIsPastFirstPaint } from '@/hooks/timing/use-is-past-first-paint';
import { useOpenSong } from '@/hooks/use-editor';
import { useIsNoteEditorOpen } from '@/hooks/use-note-editor';
import { useServices } from '@/hooks/use-services';
import { DURATION } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { describeSong } from '@domain/song/describe-song';
import { allBars, type Section } from '@domain/song/song';
import type { Routes, ScreenProps } from '../navigation/routes';
import { useOpenSongLifetime } from '../navigation/use-open-song-lifetime';
import { EditorSectionSheets } from './editor-section-sheets';

const SCREENS: Partial<Record<Destination, keyof Routes>> = {
	earharmony: 'Earharmony',
	famousSection: 'FamousSection',
	record: 'Record',
	playAlong: 'PlayAlong',
	export: 'Export',
};

const BANNER_MARGINS = { marginHorizontal: GUTTER, marginTop: 8 };

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactNode {
	const { inHand, noteEditor, notices } = useServices();
	const song = useOpenSong();
	const isWritingNotes = useIsNoteEditorOpen();
	const timeline = useRef<TimelineHandle>(null);
	const [shown, setShown] = useState<Destination | null>(null);
	const [heading, setHeading] = useState<Section | null>(null);
	const [barsPerRow, setBarsPerRow] = useState(USUAL_BARS_PER_ROW);
	const isDrawn = useIsPastFirstPaint();
	// The two big sheets open faster if they are mounted, but not at the cost of the first paint.
	const settled = useElapsed(DURATION.long);

	const close = useLatestCallback(() => setShown(null));
	const open = useLatestCallback((destination: Destination) => {
		const screen = SCREENS[destination];
		// A toast about the last step would hide the controls of the next.
		notices.dismiss();
		if (destination === 'record' || destination === 'playAlong') inHand.bringPlayhead();
		setShown(screen ? null : destination);
		if (!screen) return;
		// Left open under another screen, it would take Android's back button.
		if (isWritingNotes) noteEditor.close();
		navigation.navigate(screen);
	});
	const openPicker = useLatestCallback(() => open('picker'));
	const openBlockMenu = useLatestCallback(() => open('blockMenu'));
	const openEarharmony = useLatestCallback(() => open('earharmony'));
	const openHeading = useLatestCallback((section: Section | null) => {
		setHeading(section);
		open(section ? 'section' : 'headingBars');
	});
	const pinFooter = useLatestCallback(() => timeline.current?.pinFooter());
	useOpenSongLifetime(navigation, close);

	if (!song) return null;
	const section = song.sections.find(({ id }) => id === heading?.id);
	const sheets = { song, shown, onOpen: open, onClose: close };
	return (
		<Screen
			hasOwnStop
			title={song.title}
			subtitle={describeSong(song)}
			titleAction={{
				label: 'rename, or change key or scale',
				onPress: () => open('songMenu'),
			}}
			onBack={isWritingNotes ? noteEditor.close : navigation.goBack}
			actions={<EditorActions onOpen={open} />}
			stage={
				<>
					<TransportBar song={song} onOpen={open} />
					<LoopStrip song={song} />
				</>
			}
		>
			<SongBanners style={BANNER_MARGINS} />
			{isWritingNotes ? (
				<NoteEditor song={song} />
			) : (
				<>
					<Timeline
						ref={timeline}
						song={song}
						barsPerRow={barsPerRow}
						onOpenPicker={openPicker}
						onOpenMenu={openBlockMenu}
						onPressHeading={openHeading}
					>
						<NextChords song={song} onAdded={pinFooter} />
						<NextSteps song={song} onOpen={open} />
						<ColourKey />
					</Timeline>
					<ClearOfToast>
						<KeyHint song={song} />
						<EditorDock onOpen={open} />
					</ClearOfToast>
				</>
			)}
			{(settled || shown === 'picker') && (
				<ChordPicker
					open={shown === 'picker'}
					onClose={close}
					onReharmonize={openEarharmony}
					onMore={openBlockMenu}
				/>
			)}
			{(settled || shown === 'patterns') && (
				<PatternSelector open={shown === 'patterns'} onClose={close} />
			)}
			<ZoomSheet
				open={shown === 'zoom'}
				barsPerRow={barsPerRow}
				onChange={setBarsPerRow}
				onClose={close}
			/>
			{isDrawn && (
				<>
					<EditorSheets headingBars={section ?? allBars(song)} {...sheets} />
					<EditorSectionSheets section={section ?? heading} {...sheets} />
				</>
			)}
		</Screen>
	);
}
