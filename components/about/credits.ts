import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Guitar from 'lucide-react-native/icons/guitar';
import Piano from 'lucide-react-native/icons/piano';
import Type from 'lucide-react-native/icons/type';
import licences from '@/assets/data/licences.json';

export interface Credit {
	readonly icon: LucideIcon;
	readonly subject: string;
	readonly source: string;
	readonly licence: string;
	readonly notices: readonly { readonly heading: string; readonly text: string }[];
}

export const CREDITS: readonly Credit[] = [
	{
		icon: Piano,
		subject: 'Instrument samples',
		source: 'MuseScore General HQ, by S. Christian Collins, Frank Wen and others',
		licence: 'MIT License',
		notices: licences.samples,
	},
	{
		icon: Type,
		subject: 'Font',
		source: 'Google Sans Flex, by Google',
		licence: 'SIL Open Font License 1.1',
		notices: licences.font,
	},
	{
		icon: ChartColumn,
		subject: 'Chord data',
		source: 'The McGill Billboard corpus, by Burgoyne, Wild and Fujinaga',
		licence: 'CC0 public domain dedication',
		notices: [
			{
				heading: 'What it is for',
				text: 'Chordlark ranks its suggestions by how often chords follow and replace one another in real songs. It holds counts and short progressions drawn from the corpus, and none of the songs.',
			},
			{
				heading: 'Source',
				text: 'Burgoyne, Wild and Fujinaga, “An Expert Ground Truth Set for Audio Chord Recognition and Music Analysis”, ISMIR 2011. The songs were transcribed by the corpus’s own expert annotators.',
			},
			{
				heading: 'Licence',
				text: 'The corpus is dedicated to the public domain under Creative Commons CC0.',
			},
		],
	},
	{
		icon: ChartColumn,
		subject: 'Jazz chord data',
		source: 'ChoCo, by de Berardinis, Meroño-Peñuela, Poltronieri and Presutti',
		licence: 'Creative Commons Attribution 4.0',
		notices: [
			{
				heading: 'Source',
				text: 'Charts of standards by iReal Pro’s users, as published in ChoCo: de Berardinis, Meroño-Peñuela, Poltronieri and Presutti, Scientific Data, 2023. Chordlark holds counts and short, simplified progressions drawn from them, and none of the charts.',
			},
			{ heading: 'Licence', text: 'CC BY 4.0, at creativecommons.org/licenses/by/4.0.' },
		],
	},
	{
		icon: ChartColumn,
		subject: 'Melody data',
		source: 'POP909, by Wang and others; OpenEWLD, by Simonetta and others',
		licence: 'MIT License',
		notices: [
			{
				heading: 'What it is for',
				text: 'Chordlark finds chords for a tune, and guesses its key, by weights learnt from real melodies and their chords. It holds none of the songs.',
			},
			{
				heading: 'Source',
				text: 'POP909: Wang and others, ISMIR 2020, whose chords and keys are machine-labelled. OpenEWLD: Simonetta and others, 2018, which gathers public-domain lead sheets written by Wikifonia’s users.',
			},
			{ heading: 'Licence', text: 'Both are published under the MIT License.' },
		],
	},
	{
		icon: Guitar,
		subject: 'Guitar and ukulele shapes',
		source: 'chords-db, by David Rubert',
		licence: 'MIT License',
		notices: licences.shapes,
	},
	{
		icon: CodeXml,
		subject: 'Open-source libraries',
		source: 'React Native, Expo, Tonal, Lucide and others',
		licence: 'MIT, ISC and BSD licences',
		notices: licences.libraries,
	},
];
