import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import type { ExportFormat } from '@domain/settings';

interface FormatLook {
	readonly title: string;
	readonly purpose: string;
	/** On its button. */
	readonly action: string;
	readonly icon: LucideIcon;
}

export const FORMAT_LOOKS: Readonly<Record<ExportFormat, FormatLook>> = {
	audio: {
		title: 'Audio',
		purpose: 'Plays on any phone',
		action: 'Export audio',
		icon: AudioLines,
	},
	midi: {
		title: 'MIDI',
		purpose: 'For other music software',
		action: 'Export MIDI',
		icon: KeyboardMusic,
	},
	sheet: {
		title: 'Chord sheet',
		purpose: 'Text to read, print or paste',
		action: 'Export sheet',
		icon: FileText,
	},
	song: {
		title: 'Song file',
		purpose: 'Opens in Chordlark, ready to edit',
		action: 'Export song file',
		icon: FileMusic,
	},
};
