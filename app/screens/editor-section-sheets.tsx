import { useFocusEffect } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { SheetsProps } from '@/components/editor/destinations';
import { AddSectionSheet } from '@/components/sections/add-section-sheet';
import { SectionSheet } from '@/components/sections/section-sheet';
import { StartSectionSheet } from '@/components/sections/start-section-sheet';
import { useServices } from '@/hooks/use-services';
import type { Section, Song } from '@domain/song/song';

interface SectionSheetsProps extends SheetsProps {
	/** The one whose heading was last tapped. Once deleted, it stays for its sheet to close on. */
	readonly section: Section | null;
}

/** The sheets about sections, wired to the Editor's other sheets and screens. */
export function EditorSectionSheets({
	section,
	shown,
	onOpen,
	...shared
}: SectionSheetsProps): ReactNode {
	const { editor, patternSelector, sectionAdder } = useServices();
	const songBeforeBrowsing = useRef<Song | null>(null);

	function browse(): void {
		songBeforeBrowsing.current = shared.song;
		onOpen('famousSection');
	}

	// Whoever comes back without adding a famous progression is still choosing.
	const resumeChoosing = useLatestCallback(() => {
		const before = songBeforeBrowsing.current;
		songBeforeBrowsing.current = null;
		if (!before || before !== editor.store.getState().song) return;
		sectionAdder.offer(sectionAdder.store.getState().name);
		onOpen('addSection');
	});
	useFocusEffect(resumeChoosing);

	return (
		<>
			<AddSectionSheet open={shown === 'addSection'} onBrowse={browse} {...shared} />
			<StartSectionSheet open={shown === 'startSection'} {...shared} />
			{section && (
				<SectionSheet
					open={shown === 'section' && shared.song.sections.includes(section)}
					section={section}
					onBars={() => onOpen('headingBars')}
					onPattern={() => {
						patternSelector.openOn({ fromBar: section.fromBar, toBar: section.toBar });
						onOpen('patterns');
					}}
					{...shared}
				/>
			)}
		</>
	);
}
