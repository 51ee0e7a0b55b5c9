import type { ReactNode } from 'react';
import { useHearing, useSoundingPart } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { trialSpan, type Trial } from '@domain/harmony/trial';
import { neighbours } from '@domain/song/blocks';
import { keyOf } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { StageCards } from './stage-cards';

/** The tried chord between its neighbours, or the song's own while that is what plays. */
export function ChordStage({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const { song, chord } = trial;
	const key = keyOf(song);
	const substitute = useHearing() === 'original' ? null : trial.substitute;
	return (
		<StageCards
			songKey={key}
			chord={substitute?.chord ?? chord}
			caption={substitute ? `was ${chordSymbol(chord, key)}` : 'in your song'}
			lit={useSoundingPart()}
			onPress={() => earharmony.replay(false)}
			{...neighbours(song, trialSpan(trial))}
		/>
	);
}
