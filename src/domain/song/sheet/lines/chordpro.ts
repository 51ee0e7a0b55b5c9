import { capitalised } from '../../../wording';
import { areAllChords } from './chord-looks';
import { readHeading } from './heading';
import { readTimes, tidyWords, type LineContent } from './sheet-line';
import { readFacts } from './song-facts';

const DIRECTIVE = /^\{\s*(?:meta[:\s]+)?([\w-]+)[:\s]*(.*?)\s*\}$/;
const SHORT_FORMS = new Map([
	['t', 'title'],
	['soc', 'start_of_chorus'],
	['sov', 'start_of_verse'],
	['sob', 'start_of_bridge'],
	['sot', 'start_of_tab'],
	['sog', 'start_of_grid'],
]);
const FACTS = ['key', 'tempo', 'time', 'capo'];

export const OPENS_TABLATURE = /^\s*\{(?:sot|start_of_(?:tab|abc|ly))\b/i;
export const CLOSES_TABLATURE = /^\s*\{(?:eot|end_of_(?:tab|abc|ly))\b/i;

/** A ChordPro line in braces. Null for any other line. */
export function readDirective(line: string): LineContent | null {
	const [, written, value] = DIRECTIVE.exec(tidyWords(line)) ?? [];
	if (
		written === undefined ||
		(/^[A-H]/.test(written) && areAllChords(written) && !line.includes(':'))
	)
		return null;
	const name = SHORT_FORMS.get(written.toLowerCase()) ?? written.toLowerCase();
	const label = value.replace(/^label=["'](.*)["']$/, '$1');
	const headed = (kind: string): LineContent['heading'] =>
		readHeading(`[${label && !label.includes('=') ? label : capitalised(kind)}]`)?.heading ?? {
			name: label,
			times: 1,
		};

	if (name === 'title' && value) return { facts: { title: value } };
	if (FACTS.includes(name)) return readFacts(`${name}: ${value}`) ?? { skipped: 'remark' };
	if (OPENS_TABLATURE.test(line) || CLOSES_TABLATURE.test(line)) return { skipped: 'tablature' };
	if (/^(eo[cvb]$|end_of_(?!grid))/.test(name)) return { endsSection: true };
	if (name === 'start_of_grid' && !/^\p{L}[^=]*$/u.test(label)) return { skipped: 'remark' };
	const heading =
		/^(chorus$|start_of_)/.test(name) &&
		headed(name.replace('start_of_', '').replace('_', '-'));
	if (heading)
		return {
			heading: { ...heading, isRecall: name === 'chorus', isDirective: name !== 'chorus' },
		};
	const comment = /^(c[ib]?$|comment|highlight)/.test(name) ? value : `${written} ${value}`;
	const played =
		/^[|A-H]/.test(value) && value === comment && areAllChords(value)
			? { unsorted: value }
			: null;
	return (
		readTimes(comment) ??
		readFacts(comment) ??
		readHeading(comment) ??
		played ?? { skipped: 'remark' }
	);
}
