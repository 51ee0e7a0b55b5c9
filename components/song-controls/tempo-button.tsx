import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { Song } from '@domain/song/song';
import { describeTempo } from '@domain/song/tempo';

interface TempoButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
	readonly song: Song;
	/** Leaves out the unit, in a row that has no room for it. */
	readonly brief?: boolean;
}

export function TempoButton({
	song: { tempo, timeSig },
	brief,
	...props
}: TempoButtonProps): ReactNode {
	return (
		<Button
			label={brief ? `${tempo}` : `${tempo} BPM`}
			aria-label={`Tempo, ${describeTempo(tempo, timeSig)}`}
			{...props}
		/>
	);
}
