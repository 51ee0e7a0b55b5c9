import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { TempoControl } from '@/components/ui/tempo-control';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { setTempo } from '@domain/song/tempo';
import type { SongSheetProps } from './destinations';

export function TempoSheet({ song, ...sheet }: SongSheetProps): ReactNode {
	const { editor } = useServices();
	useOneUndoStep(sheet.open);
	return (
		<Sheet title="Tempo" subtitle="How fast the band plays, in beats a minute." {...sheet}>
			<TempoControl
				tempo={song.tempo}
				timeSig={song.timeSig}
				onChange={(tempo) => editor.apply((current) => setTempo(current, tempo))}
			/>
		</Sheet>
	);
}
