import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/group';
import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import type { Song } from '@domain/song/song';

/** Silences the melody until the screen is left. A song with none to hear gets no row. */
export function MelodyRow({ song }: { readonly song: Song }): ReactNode {
	const { recorder } = useServices();
	const muted = useRecorderState((state) => state.melodyMuted);
	if (song.notes.length === 0 || song.levels.melody === 'off') return null;
	return (
		<ToggleRow
			role="switch"
			icon={Music}
			title="Melody"
			subtitle="Turn it off to hear the band alone"
			checked={!muted}
			onChange={(heard) => recorder.setMelodyMuted(!heard)}
		/>
	);
}
