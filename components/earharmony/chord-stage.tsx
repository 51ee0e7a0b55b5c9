import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { usePlayingSide, useSoundingPart } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { chordBeside, substituteSpan, type Trial } from '@domain/harmony/trial';
import { neighbours } from '@domain/song/blocks';
import { keyOf, type ChordEvent } from '@domain/song/song';
import { StageCard, StageEdge } from './stage-card';

export interface ChordTrialProps {
	readonly trial: Trial;
	readonly chord: ChordEvent;
}

const GAP = 8;
const MAIN_SHARE = 0.44;

const SIDES = {
	previous: { name: 'Before', edge: 'start' },
	next: { name: 'After', edge: 'end' },
} as const;

/** The tried chord between its neighbours, or the song's own while that plays. Each lights as it sounds. */
export function ChordStage({ trial, chord }: ChordTrialProps): ReactNode {
	const { earharmony } = useServices();
	const { song } = trial;
	const substitute = usePlayingSide() === 'original' ? null : trial.substitute;
	const lit = useSoundingPart();
	const room = useContentWidth() + 2 * (GUTTER - TOUCH_TARGET - GAP - 2);
	const beside = neighbours(song, substituteSpan(song, chord, trial.secondHalf));

	function side(part: keyof typeof SIDES): ReactNode {
		const neighbour = beside[part];
		const width = (room * (1 - MAIN_SHARE)) / 2;
		if (!neighbour) return <StageEdge word={SIDES[part].edge} width={width} />;
		return (
			<StageCard
				songKey={keyOf(song)}
				chord={neighbour}
				name={SIDES[part].name}
				caption={SIDES[part].name.toLowerCase()}
				width={width}
				lit={lit === part}
				onPress={() => earharmony.hear(neighbour)}
			/>
		);
	}

	function chevron(direction: -1 | 1): ReactNode {
		return (
			<IconButton
				icon={direction < 0 ? ChevronLeft : ChevronRight}
				label={direction < 0 ? 'Previous chord' : 'Next chord'}
				repeats
				disabled={!chordBeside(song, chord, direction)}
				onPress={() => earharmony.step(direction)}
			/>
		);
	}

	return (
		<View style={styles.stage}>
			{chevron(-1)}
			<View style={styles.cards}>
				{side('previous')}
				<StageCard
					isMain
					songKey={keyOf(song)}
					chord={substitute ?? chord}
					name="This chord"
					caption={substitute ? 'trying' : 'in your song'}
					width={room * MAIN_SHARE}
					lit={lit === 'chord'}
					onPress={() => earharmony.replay(false)}
				/>
				{side('next')}
			</View>
			{chevron(1)}
		</View>
	);
}

const styles = StyleSheet.create({
	stage: {
		paddingTop: 8,
		paddingBottom: 4,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
	},
	cards: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
