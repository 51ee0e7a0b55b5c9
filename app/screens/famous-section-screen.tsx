import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ProgressionFinder } from '@/components/progression-browser/progression-finder';
import { FamousFooter } from '@/components/sections/famous-footer';
import { Screen } from '@/components/ui/screen';
import { useSectionAdder } from '@/hooks/use-section-adder';
import { useServices } from '@/hooks/use-services';
import { useIsPlaying } from '@/hooks/use-transport';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';
import { nameInSentence } from '@domain/song/sections/section-text';
import type { ScreenProps } from '../navigation/routes';

export function FamousSectionScreen({ navigation }: ScreenProps<'FamousSection'>): ReactNode {
	const { sectionAdder } = useServices();
	const { name, chosen } = useSectionAdder();
	const playing = useIsPlaying('section preview');
	useEffect(() => sectionAdder.stop, [sectionAdder]);

	function choose({ progression }: ProgressionMatch): void {
		sectionAdder.playFamous(progression);
		Keyboard.dismiss();
	}

	return (
		<Screen
			title="Add a section"
			subtitle={`Tap one to hear it as your ${nameInSentence(name)}`}
			onBack={navigation.goBack}
		>
			<ProgressionFinder
				playing={playing ? chosen?.famous : undefined}
				onChoose={choose}
				onPreview={choose}
				onStop={sectionAdder.stop}
			/>
			{chosen?.famous && (
				<FamousFooter
					choice={chosen}
					onAdd={() => sectionAdder.addChosen() && navigation.goBack()}
				/>
			)}
		</Screen>
	);
}
