import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { SongProblem } from '@domain/song/library-entry';

interface ProblemWords {
	readonly icon: LucideIcon;
	readonly summary: string;
	readonly explanation: string;
}

export const PROBLEM_WORDS: Readonly<Record<SongProblem, ProblemWords>> = {
	damaged: {
		icon: FileX,
		summary: 'Damaged',
		explanation:
			'This song’s saved data is damaged, so it cannot be opened. It has been left as it is, and your other songs are not affected.',
	},
	newer: {
		icon: CircleArrowUp,
		summary: 'From a newer Chordlark',
		explanation:
			'A newer version of Chordlark saved this song. Update the app to open it. Until then it is left as it is.',
	},
	unreadable: {
		icon: RotateCw,
		summary: 'Could not be read',
		explanation:
			'This device could not read the song just now. It has been left as it is. Tap it to try again, or restart Chordlark.',
	},
};
