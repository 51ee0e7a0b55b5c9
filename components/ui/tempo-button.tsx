import type { ComponentProps, ReactNode } from 'react';
import type { Song } from '@domain/song/song';
import { describeTempo } from '@domain/song/tempo';
import { Button } from './button';

interface TempoButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
	readonly song: Song;
}

export function TempoButton({ song: { tempo, timeSig }, ...props }: TempoButtonProps): ReactNode {
	return (
		<Button
			label={`${tempo} BPM`}
			aria-label={`Tempo, ${describeTempo(tempo, timeSig)}`}
			{...props}
		/>
	);
}
