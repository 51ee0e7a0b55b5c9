import type { ReactNode } from 'react';
import type { SheetsProps } from '@/components/editor/destinations';
import { AddSectionSheet } from '@/components/sections/add-section-sheet';
import { SectionSheet } from '@/components/sections/section-sheet';
import { StartSectionSheet } from '@/components/sections/start-section-sheet';
import { useServices } from '@/hooks/use-services';
import type { Section } from '@domain/song/song';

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
	const { patternSelector } = useServices();
	return (
		<>
			<AddSectionSheet
				open={shown === 'addSection'}
				onBrowse={() => onOpen('famousSection')}
				{...shared}
			/>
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
