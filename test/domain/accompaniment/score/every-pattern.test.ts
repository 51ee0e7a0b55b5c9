import { describe, expect, it } from 'vitest';
import { plainSong } from '@/dev/plain-song';
import { definingNotes, isDominantEleventh } from '@/test/support/band-rules';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { defaultBand, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { modulo } from '@domain/numbers';
import { NO_BAND } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { withSections } from '@domain/song/sections/sections';
import { barBeats, endOf, songBeats } from '@domain/song/song';
import { snapToTick } from '@domain/song/ticks';
import { bassOf, chordPitchClasses } from '@domain/theory/chord';
import { QUALITIES } from '@domain/theory/quality';

const E1 = 28;

/** Every quality once on shifting roots, every fifth one over a slash bass. */
const everyQuality = (lengths) =>
	QUALITIES.map(({ name }, index) => ({
		chord: {
			root: (index * 5) % 12,
			quality: name,
			bass: index % 5 === 4 ? (index * 5 + 2) % 12 : null,
		},
		beats: lengths[index % lengths.length],
	}));

/** Where a pattern moves on from a chord: at a push in its last beat, or else at its end. */
function leavesAt(pattern, chord) {
	const from = Math.max(endOf(chord) - 1, chord.startBeat + 0.5);
	const pushes = pattern.steps.filter((step) => step.push);
	const beats = pushes.map((step) => from + modulo(step.beatOffset - from, pattern.lengthBeats));
	return snapToTick(Math.min(endOf(chord), ...beats));
}

function sharedRules({ chord, notes, leaves }) {
	const pushed = notes.filter((note) => note.startBeat < chord.startBeat);
	const overlap = (a, b) => a.pitch === b.pitch && snapToTick(endOf(a)) > snapToTick(b.startBeat);
	return {
		'is heard': notes.some((note) => endOf(note) > chord.startBeat),
		'has no note that outlasts it': notes.every((note) => snapToTick(endOf(note)) <= leaves),
		'is pushed by a beat at most': pushed.every(
			(note) => note.startBeat >= chord.startBeat - 1,
		),
		'ties a push over':
			pushed.length === 0 || pushed.some((note) => endOf(note) > chord.startBeat),
		'has playable notes': notes.every(
			(note) => note.pitch >= E1 && note.lengthBeats > 0 && note.velocity >= 1,
		),
		'has no overlap on one pitch': notes.every(
			(a, index) => !notes.slice(index + 1).some((b) => overlap(a, b)),
		),
	};
}

function bassRules({ pattern, chord, next, notes }) {
	const uses = (kind) => pattern.steps.some((step) => step.kind === kind);
	const allowed = [
		...chordPitchClasses(chord),
		...(uses('sixth') ? [(chord.root + 9) % 12] : []),
		...(uses('seventh') ? [(chord.root + 10) % 12] : []),
		...(uses('approach') && next ? [modulo(bassOf(next) - 1, 12)] : []),
	];
	return {
		'starts on its bass note, within an octave of octave 2': [24, 36, 48].includes(
			notes[0]?.pitch - bassOf(chord),
		),
		'has only notes that its steps name': notes.every((note) =>
			allowed.includes(note.pitch % 12),
		),
	};
}

function harmonyRules({ pattern, chord, notes, hasBass }) {
	const firstBar = notes.filter((note) => note.startBeat < chord.startBeat + barBeats(pattern));
	const heard = firstBar.map((note) => note.pitch % 12);
	const opening = notes
		.filter((note) => note.startBeat === notes[0].startBeat)
		.map((note) => note.pitch);
	const third = (chord.root + 4) % 12;
	return {
		'has only its own notes': notes.every((note) =>
			chordPitchClasses(chord).includes(note.pitch % 12),
		),
		'sounds what was picked':
			pattern.power || definingNotes(chord).every((note) => heard.includes(note)),
		'has no third under a dominant 11':
			!isDominantEleventh(chord.quality) || notes.every((note) => note.pitch % 12 !== third),
		'opens with its bass note when the bass is off':
			hasBass || opening.includes(36 + bassOf(chord)),
	};
}

function brokenRules(pattern, chart, hasBass, energy = 'steady') {
	const { part, timeSig } = pattern;
	const band = { ...(hasBass ? defaultBand(timeSig) : NO_BAND), [part]: pattern.id };
	const plain = plainSong(chart, { timeSig, band });
	const song = withSections(plain, [{ name: 'All', bars: plain.bars, energy }], temporaryId);
	const played = arrangeTrack(song, part, 0, songBeats(song));
	return song.chords.flatMap((chord, index) => {
		const next = song.chords[index + 1];
		const leaves = next ? leavesAt(pattern, chord) : endOf(chord);
		const count = played.findIndex((note) => snapToTick(note.startBeat) >= leaves);
		const notes = played.splice(0, count < 0 ? played.length : count);
		const scene = { pattern, chord, next, notes, leaves, hasBass };
		const rules = {
			...sharedRules(scene),
			...(part === 'bass' ? bassRules : harmonyRules)(scene),
		};
		return Object.keys(rules)
			.filter((rule) => !rules[rule])
			.map((rule) => `${chord.quality} at beat ${chord.startBeat} ${rule}`);
	});
}

describe('every bass and harmony pattern, against every quality', () => {
	it.each(PATTERNS.filter(({ part }) => part !== 'drums'))('$id keeps the rules', (pattern) => {
		const bar = barBeats(pattern);
		const rest = { chord: null, beats: bar };
		expect(brokenRules(pattern, everyQuality([bar]), true)).toEqual([]);
		expect(brokenRules(pattern, [rest, ...everyQuality([bar])], false)).toEqual([]);
		expect(brokenRules(pattern, everyQuality([0.5]), true)).toEqual([]);
		expect(brokenRules(pattern, everyQuality([1, 0.5, 2, 1.5, 2 * bar + 0.5]), false)).toEqual(
			[],
		);
		for (const energy of ['soft', 'big']) {
			expect(brokenRules(pattern, everyQuality([bar]), true, energy)).toEqual([]);
			expect(
				brokenRules(pattern, everyQuality([1, 0.5, 2, 1.5, bar]), false, energy),
			).toEqual([]);
		}
	});
});

describe('every drum pattern', () => {
	it.each(PATTERNS.filter(({ part }) => part === 'drums'))(
		'$id plays as written, with no overlap',
		(pattern) => {
			const { timeSig, lengthBeats, steps } = pattern;
			const song = plainSong([{ chord: null, beats: 2 * lengthBeats }], {
				timeSig,
				band: { ...NO_BAND, drums: pattern.id },
			});
			const notes = arrangeTrack(song, 'drums', 0, 2 * lengthBeats);
			expect(notes.map((note) => [note.startBeat, note.pitch, note.velocity])).toEqual(
				[0, lengthBeats].flatMap((origin) =>
					steps.map((step) => [origin + step.beatOffset, step.note, step.velocity]),
				),
			);
			// Another pattern can take over at any bar line.
			const limitOf = (note, index) =>
				Math.min(
					notes.slice(index + 1).find((later) => later.pitch === note.pitch)?.startBeat ??
						Infinity,
					(Math.floor(note.startBeat / barBeats(song)) + 1) * barBeats(song),
				);
			expect(
				notes.filter(
					(note, index) => snapToTick(endOf(note)) > snapToTick(limitOf(note, index)),
				),
			).toEqual([]);
		},
	);
});
