import type { LucideIcon } from 'lucide-react-native';
import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import Piano from 'lucide-react-native/icons/piano';
import type { Part } from '@domain/song/song';

interface PartLook {
	readonly title: string;
	/** As it reads inside a sentence. */
	readonly noun: string;
	readonly icon: LucideIcon;
}

export const PART_LOOKS: Readonly<Record<Part, PartLook>> = {
	drums: { title: 'Drums', noun: 'drums', icon: Drum },
	bass: { title: 'Bass', noun: 'bass', icon: Guitar },
	harmony: { title: 'Keys/guitar', noun: 'keys or guitar', icon: Piano },
};
