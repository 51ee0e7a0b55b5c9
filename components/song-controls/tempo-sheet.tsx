import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import type { Song } from '@domain/song/song';
import { setTempo } from '@domain/song/tempo';
import type { Bpm } from '@domain/units';
import { TapTempo } from './tap-tempo';
import { TempoControl } from './tempo-control';

export function TempoSheet({ song, ...sheet }: OverlayProps & { readonly song: Song }): ReactNode {
	const { editor } = useServices();
	useOneUndoStep(sheet.open);
	const change = (tempo: Bpm): void => void editor.apply((current) => setTempo(current, tempo));
	return (
		<Sheet title="Tempo" subtitle="How fast the band plays, in beats a minute." {...sheet}>
			<TempoControl tempo={song.tempo} timeSig={song.timeSig} onChange={change} />
			<TapTempo timeSig={song.timeSig} onChange={change} />
		</Sheet>
	);
}
