import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { Song } from '@domain/song/song';
import { describeTempo } from '@domain/song/tempo';

interface TempoButtonProps extends Omit<ComponentProps<typeof Button>, 'label' | 'kind'> {
	readonly song: Song;
}

export function TempoButton({ song: { tempo, timeSig }, ...props }: TempoButtonProps): ReactNode {
	return (
		<Button
			kind="neutral"
			label={`${tempo} BPM`}
			aria-label={`Tempo, ${describeTempo(tempo, timeSig)}`}
			{...props}
		/>
	);
}
