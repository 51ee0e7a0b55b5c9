import { Note } from 'tonal';
import { describe, expect, it, vi } from 'vitest';
import { looping, songOf } from '@/test/support/songs';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { NO_BAND, setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { setChordLength } from '@domain/song/edits/chord-edits';
import { songBeats } from '@domain/song/song';

// Each rule is shown on the smallest pattern that needs it, whose id is the pattern itself.
vi.mock('@domain/accompaniment/patterns/pattern-library', async (original) => ({
	...(await original()),
	patternById: (await import('@domain/memoise')).memoise(JSON.parse),
}));

const step = (kind, beatOffset, lengthBeats, more = {}) => ({
	kind,
	beatOffset,
	lengthBeats,
	velocity: 100,
	...more,
});
const patternOf = (part, steps, fields = {}) =>
	JSON.stringify({ part, instrument: 'piano', lengthBeats: 4, steps, ...fields });
const quarters = (...kinds) => kinds.map((kind, beat) => step(kind, beat, 1));
const tones = (...ns) => ns.map((n, beat) => step('chordTone', beat, 1, { n }));
const PUSH = { push: true };
const POWER = { power: true };

const bassSong = (text, steps) =>
	songOf(text, { band: { ...NO_BAND, bass: patternOf('bass', steps) } });
const keysSong = (text, steps, fields?) =>
	songOf(text, {
		band: {
			drums: null,
			bass: patternOf('bass', quarters('root')),
			harmony: patternOf('harmony', steps, fields),
		},
	});
const notesOf = (song, part, afterWrap?) => arrangeTrack(song, part, 0, songBeats(song), afterWrap);
const names = (notes) => notes.map(({ pitch }) => Note.fromMidi(pitch)).join(' ');
const timed = (notes) =>
	notes
		.map((note) => `${Note.fromMidi(note.pitch)}@${note.startBeat}+${note.lengthBeats}`)
		.join(' ');
const bass = (text, steps) => notesOf(bassSong(text, steps), 'bass');
const keys = (text, steps, fields?) => notesOf(keysSong(text, steps, fields), 'harmony');

describe('bass steps', () => {
	it.each([
		['C', 'C2 G2 A2 Bb2'],
		['Cmaj7', 'C2 G2 A2 B2'],
		['Cdim7', 'C2 Gb2 A2 A2'],
		['Caug', 'C2 Ab2 Ab2 Bb2'],
		['C7b13', 'C2 G2 Ab2 Bb2'],
		['C7/E', 'E2 E2 A2 Bb2'],
	])('root, fifth, sixth and seventh of %s are %s', (symbol, line) => {
		expect(names(bass(symbol, quarters('root', 'fifth', 'sixth', 'seventh')))).toBe(line);
	});

	it('counts chord tones without the tensions, and wraps up an octave', () => {
		expect(names(bass('Cadd9', tones(0, 1, 3, 4)))).toBe('C2 E2 C3 E3');
	});

	it('shifts by an octave, but never below E1', () => {
		expect(names(bass('E Eb', [step('root', 0, 4, { octave: -1 })]))).toBe('E1 Eb2');
	});

	it('approaches a change from a semitone below, and otherwise plays the fifth', () => {
		const steps = [step('root', 0, 3), step('approach', 3, 1)];
		expect(names(bass('C | F/A | G | G | N.C.', steps))).toBe('C2 Ab2 A2 Gb2 G2 D3 G2 D3');
		const song = bassSong('C C F', steps);
		const long = setChordLength(song, song.chords[0], 8, temporaryId).value;
		expect(names(notesOf(long, 'bass'))).toBe('C2 G2 C2 E2 F2 C3');
		expect(names(notesOf(looping(long, 0, 3), 'bass'))).toBe('C2 G2 C2 E2 F2 B1');
	});

	it('puts Db in the bass, not Ab, when a root-and-fifth line meets it on beat 3', () => {
		expect(timed(bass('C Db |', [step('root', 0, 2), step('fifth', 2, 2)]))).toBe(
			'C2@0+2 Db2@2+2',
		);
	});
});

describe('a step that a change cuts', () => {
	it('is struck again when a beat of it remains', () => {
		expect(timed(bass('C F |', [step('root', 0, 3), step('fifth', 3, 1)]))).toBe(
			'C2@0+2 F2@2+1 C3@3+1',
		);
		expect(timed(keys('C5 F5 |', [step('chord', 0, 3)]))).toBe('C4@0+2 G4@0+2 C4@2+1 F4@2+1');
	});

	it('is not when less remains', () => {
		expect(timed(bass('C F |', [step('root', 0, 2.5), step('fifth', 3, 1)]))).toBe(
			'C2@0+2 F2@3+1',
		);
	});

	it('is not when another step comes within half a beat', () => {
		expect(timed(bass('C F |', [step('root', 0, 4), step('fifth', 2.5, 1)]))).toBe(
			'C2@0+2 F2@2.5+1',
		);
	});

	it('is not when it is a single note of the harmony', () => {
		expect(timed(keys('C5 F5 |', [step('root', 0, 4), step('fifth', 3, 1)]))).toBe(
			'C4@0+2 C5@3+1',
		);
	});
});

describe('a push', () => {
	const steps = [step('root', 0, 2), step('fifth', 2, 1), step('fifth', 3.5, 0.5, PUSH)];

	it('plays the coming chord, and ties over in place of its first hit', () => {
		expect(timed(bass('C F', steps))).toBe('C2@0+2 G2@2+1 F2@3.5+2.5 C3@6+1 C3@7.5+0.5');
	});

	it('ends the notes of the old chord', () => {
		const held = [step('root', 0, 4, { octave: -1 }), step('chord', 3.5, 1, PUSH)];
		expect(timed(keys('C5 F5', held).slice(0, 4))).toBe('C3@0+3.5 C4@3.5+1 F4@3.5+1 F3@4+4');
	});

	it('is a plain step more than a beat before the change', () => {
		expect(timed(bass('C F', [step('root', 0, 2), step('fifth', 2.5, 2, PUSH)]))).toBe(
			'C2@0+2 G2@2.5+1.5 F2@4+2 C3@6.5+1.5',
		);
	});

	it('is a plain step before a rest, or before bars where its part is off', () => {
		const plain = 'C2@0+2 G2@2+1 G2@3.5+0.5';
		const stopping = setBand(
			bassSong('C F', steps),
			{ fromBar: 1, toBar: 2 },
			NO_BAND,
			temporaryId,
		);
		expect(timed(bass('C | N.C.', steps))).toBe(plain);
		expect(timed(notesOf(stopping, 'bass'))).toBe(plain);
	});

	it("crosses the loop's wrap, though the first pass still has its downbeat", () => {
		const song = looping(bassSong('C F G', steps), 0, 2);
		const pass = (afterWrap) => timed(arrangeTrack(song, 'bass', 0, 8, afterWrap));
		expect(pass(false)).toBe('C2@0+2 G2@2+1 F2@3.5+2.5 C3@6+1 C2@7.5+2.5');
		expect(pass(true)).toBe('G2@2+1 F2@3.5+2.5 C3@6+1 C2@7.5+2.5');
	});
});

describe('harmony steps', () => {
	it('count chord tones up the voicing, so that an arpeggio keeps its shape', () => {
		expect(names(keys('C G', tones(0, 1, 2, 3)))).toBe('C4 E4 G4 C5 B3 D4 G4 B4');
	});

	it('strum down from the lowest note and up from the highest, and end together', () => {
		const notes = keys('C', [
			step('chord', 0, 2, { strum: 'down' }),
			step('chord', 2, 2, { strum: 'up' }),
		]);
		expect(names(notes)).toBe('C4 E4 G4 G4 E4 C4');
		expect(notes.map((note) => Math.round(note.startBeat * 480))).toEqual([
			0, 10, 20, 960, 970, 980,
		]);
		expect(notes.map((note) => note.startBeat + note.lengthBeats)).toEqual([2, 2, 2, 4, 4, 4]);
	});

	it('give one hit to a chord that no step falls in', () => {
		expect(timed(keys('C5 F5 |', [step('chord', 1, 0.5)]))).toBe(
			'C4@1+0.5 G4@1+0.5 C4@2+2 F4@2+2',
		);
	});

	it('strike softly, with the first step, the picked notes that they would miss', () => {
		const opening = keys('Cmaj7', tones(0, 1, 2, 1)).filter((note) => note.startBeat === 0);
		expect(names(opening)).toBe('C4 B4');
		expect(opening.map((note) => note.velocity)).toEqual([100, 70]);
	});

	it('stay bare in a power pattern, also on a chord that no step falls in', () => {
		const steps = [step('root', 0, 1, { octave: -1 }), step('fifth', 0, 1, { octave: -1 })];
		expect(names(keys('Cmaj7 Dm9 |', steps, POWER))).toBe('C3 G3 D3 A3');
	});

	it('keep their low notes clear of a slash bass', () => {
		const low = [step('root', 0, 4, { octave: -1 })];
		expect(names(keys('C C/B C/Bb C/G', low, POWER))).toBe('C3 C4 C4 C3');
	});

	it('take over the bass note in the bars where the bass is off', () => {
		const song = keysSong('C/E C/E', [step('chord', 0, 1)]);
		const long = setChordLength(song, song.chords[0], 8, temporaryId).value;
		const notes = notesOf(
			setBand(long, { fromBar: 1, toBar: 2 }, { bass: null }, temporaryId),
			'harmony',
		);
		expect(timed(notes.filter((note) => note.pitch < 48))).toBe('E2@4+4');
	});
});
