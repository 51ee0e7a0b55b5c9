import type { ReactNode } from 'react';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useSelectedBlock } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { startSection } from '@domain/song/sections/heading-edits';
import { barAt, type Song } from '@domain/song/song';
import { NameSheet } from './name-sheet';

/** Starts a section at the selected bar. */
export function StartSectionSheet({
	song,
	...sheet
}: OverlayProps & { readonly song: Song }): ReactNode {
	const { editor } = useServices();
	const bar = barAt(song, useSelectedBlock()?.startBeat ?? 0);
	return (
		<NameSheet
			title={`Start a section at bar ${bar + 1}`}
			onName={(name) =>
				editor.apply((current, newId) => startSection(current, bar, name, newId))
			}
			{...sheet}
		/>
	);
}
