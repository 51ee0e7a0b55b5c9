import { leastWidth, shareOut, type Claim, type Stretch } from '@/components/lead-sheet/stretches';
import { textEms } from '@/components/ui/text-width';
import { range } from '@domain/numbers';
import { spanOfBars, type BarRange, type Song } from '@domain/song/song';

const MOST_PLAIN_PARTS = 8;
const NAME_PADDING = 6;
const LONGEST_NAME = 10;

type Form = Pick<Song, 'sections' | 'bars' | 'timeSig'>;

interface NamedBars extends BarRange {
	readonly name: string;
}

export type OverviewPart = NamedBars & Stretch;

const cut = (name: string, letters: number): string => [...name].slice(0, letters).join('');
const firstWord = (name: string): string => cut(name.replace(/(?!^)[\s-].*/, ''), LONGEST_NAME);

/** Tried in order until every name has room. */
const SHORTENINGS: readonly ((name: string) => string)[] = [
	(name) => (name.length > LONGEST_NAME ? firstWord(name) : name),
	(name) => (name === 'Ending' ? 'End' : firstWord(name)),
	(name) => cut(name, 1),
];

function evenRuns(bars: number): NamedBars[] {
	const length = 2 ** Math.max(0, Math.ceil(Math.log2(bars / MOST_PLAIN_PARTS)));
	return range(0, Math.ceil(bars / length)).map((index) => ({
		fromBar: index * length,
		toBar: Math.min(bars, (index + 1) * length),
		name: `${index * length + 1}`,
	}));
}

/**
 * What the overview strip shows: the sections, or in a song with none, even runs of bars. A short
 * section takes the room that its name needs from the long ones.
 */
export function overviewParts(song: Form, width: number, fontSize: number): OverviewPart[] {
	const parts = song.sections.length > 0 ? song.sections : evenRuns(song.bars);
	const named = (shorten: (name: string) => string): (NamedBars & Claim)[] =>
		parts.map(({ fromBar, toBar, ...part }) => {
			const name = shorten(part.name);
			const least = name === '' ? 0 : textEms(name) * fontSize + NAME_PADDING;
			return { ...spanOfBars(song, { fromBar, toBar }), fromBar, toBar, name, least };
		});
	const fitting = SHORTENINGS.find((shorten) => leastWidth(named(shorten)) <= width);
	return shareOut(named(fitting ?? (() => '')), width);
}
