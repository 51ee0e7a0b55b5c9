import { z } from 'zod/v3';
import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import {
	lengthRefusal,
	missingStep,
	NO_CHOICES,
	planExport,
	type ExportPlan,
} from '@domain/export/export-plan';
import type { ExportFormat } from '@domain/settings';
import { createSong, temporaryId } from '@domain/song/create-song';
import { growTo } from '@domain/song/edits/bar-edits';
import {
	DEFAULT_TEMPO,
	endOf,
	MAX_TEMPO,
	MIN_TEMPO,
	PARTS,
	type Band,
	type Song,
} from '@domain/song/song';
import { readTitle, untitledName } from '@domain/song/title';
import { TIME_SIGS, type TimeSig } from '@domain/theory/meter';
import { askedMelody } from './asked-melody';
import { askedGenreBand } from './asked-song';
import { keyFields } from './plain-song';
import { accepted, askedKey, askedSheet } from './probe-format';
import { withTake } from './with-take';

const saying = (message: string): z.RawCreateParams => ({ errorMap: () => ({ message }) });

const QUESTION = z.object({
	key: z.unknown(),
	text: z.unknown(),
	melody: z.unknown(),
	genre: z.unknown(),
	title: z.string(saying('The title must be text.')).nullish(),
	tempo: z
		.number(saying(`The tempo must be a whole number from ${MIN_TEMPO} to ${MAX_TEMPO}.`))
		.int()
		.min(MIN_TEMPO)
		.max(MAX_TEMPO)
		.nullish(),
	timeSig: z
		.enum(TIME_SIGS, saying(`The time signature must be one of ${TIME_SIGS.join(', ')}.`))
		.nullish(),
	patterns: z
		.record(
			z.enum(PARTS, saying(`The parts are ${PARTS.join(', ')}.`)),
			z.string(saying('A part takes a pattern id, or null for off.')).nullable(),
			saying('The patterns must be an object with a pattern id for each part.'),
		)
		.nullish(),
});

function askedBand(genre: unknown, patterns: Partial<Band>, timeSig: TimeSig): Band {
	const band = { ...askedGenreBand(genre, timeSig), ...patterns };
	for (const part of PARTS) {
		const offered = PATTERNS.filter((one) => one.part === part && one.timeSig === timeSig);
		if (band[part] !== null && !offered.some(({ id }) => id === band[part])) {
			throw new Error(`There is no ${part} pattern "${band[part]}" in ${timeSig}.`);
		}
	}
	return band;
}

function songToExport(question: unknown): Song {
	const { data: asked, error } = QUESTION.safeParse(question);
	if (error) throw new Error(error.issues[0].message);
	const key = askedKey(asked.key);
	const timeSig = asked.timeSig ?? '4/4';
	const melody = askedMelody(asked.melody);
	const draft = {
		title: accepted(readTitle(asked.title ?? untitledName([]))),
		...keyFields(key),
		tempo: asked.tempo ?? DEFAULT_TEMPO,
		timeSig,
		band: askedBand(asked.genre, asked.patterns ?? {}, timeSig),
		...askedSheet(asked.text, key, timeSig),
	};
	const melodyEnd = Math.max(0, ...melody.map(endOf));
	const grown = accepted(growTo(createSong(draft, temporaryId, 0), melodyEnd, temporaryId));
	return withTake(grown, melody, temporaryId);
}

/** What Export would hand over for a question's song, with its default tracks. */
export function askedExport(question: unknown, format: ExportFormat): ExportPlan {
	const plan = planExport(songToExport(question), format, NO_CHOICES);
	const refusal = missingStep(plan) ?? lengthRefusal(plan);
	if (refusal) throw new Error(refusal);
	return plan;
}
