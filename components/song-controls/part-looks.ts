import type { LucideIcon } from 'lucide-react-native';
import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';
import { TRACK_NAMES } from '@domain/midi/export-tracks';
import type { Track } from '@domain/song/song';

interface PartLook {
	readonly title: string;
	/** As it reads inside a sentence. */
	readonly noun: string;
	readonly icon: LucideIcon;
}

export const PART_LOOKS: Readonly<Record<Track, PartLook>> = {
	drums: { title: TRACK_NAMES.drums, noun: 'drums', icon: Drum },
	bass: { title: TRACK_NAMES.bass, noun: 'bass', icon: Guitar },
	harmony: { title: TRACK_NAMES.harmony, noun: 'keys or guitar', icon: Piano },
	melody: { title: TRACK_NAMES.melody, noun: 'melody', icon: Music },
};
