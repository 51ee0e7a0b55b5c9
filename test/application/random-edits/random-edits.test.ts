import { deepStrictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { storedEntries } from '@/dev/stored-entries';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { fakeTheClock, launch } from '@/test/support/library';
import type { Editor } from '@application/editor/editor';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { TIME_SIGS } from '@domain/theory/meter';
import { brokenRules } from './broken-rules';
import { chosenEdit, editChoice, type EditChoice } from './edits';

fakeTheClock();

type UserAction = 'undo' | 'redo' | EditChoice | { readonly gesture: EditChoice[] };

const userAction: fc.Arbitrary<UserAction> = fc.oneof(
	{ weight: 12, arbitrary: editChoice },
	{ weight: 5, arbitrary: fc.constantFrom('undo', 'undo', 'redo') },
	{ weight: 1, arbitrary: fc.record({ gesture: fc.array(editChoice, { maxLength: 4 }) }) },
);

const firstSong = fc.record({
	seed: fc.nat(1000),
	bars: fc.integer({ min: 1, max: 12 }),
	notes: fc.nat(20),
	timeSig: fc.constantFrom(...TIME_SIGS),
});

const NOT_UNDONE = { loopOn: null, loopStartBeat: null, loopEndBeat: null, keyHintDismissed: null };

/** A plain record of every version, to hold the editor's history against. */
function follow(editor: Editor) {
	const current = () => ({ ...editor.store.getState().song, ...NOT_UNDONE });
	const versions = [current()];
	let position = 0;

	return function take(next: UserAction): void {
		if (next === 'undo') {
			editor.undo();
			position = Math.max(0, position - 1);
		} else if (next === 'redo') {
			editor.redo();
			position = Math.min(versions.length - 1, position + 1);
		} else {
			if ('gesture' in next) editor.beginGesture();
			for (const edit of 'gesture' in next ? next.gesture : [next])
				editor.apply(chosenEdit(edit));
			editor.endGesture();
			if (!isDeepStrictEqual(current(), versions[position]))
				versions.splice(++position, Infinity, current());
		}
		deepStrictEqual(current(), versions[position]);
	};
}

it('random edits, undos and redos keep a song sound, and it is stored exactly', async () => {
	const actions = fc.array(userAction, { maxLength: 50, size: 'max' });
	await fc.assert(
		fc.asyncProperty(firstSong, actions, async (options, sequence) => {
			const first = randomSong(options);
			const app = await launch(createMemoryStorage(storedEntries([first])));
			await app.library.open(first.id);
			const take = follow(app.editor);
			const firstSeen = new Map([[app.song(), encodeSong(first)]]);
			for (const next of sequence) {
				take(next);
				const song = app.song();
				expect(brokenRules(song)).toEqual([]);
				// Reading back the first encoding also shows that no later edit changed this version.
				if (!firstSeen.has(song)) firstSeen.set(song, encodeSong(song));
				deepStrictEqual(decodeSong(song.id, firstSeen.get(song)!), { problem: null, song });
			}
			const last = app.song();
			await app.library.close();
			const stored = await (await app.relaunch()).read(first.id);
			deepStrictEqual({ ...stored, updatedAt: last.updatedAt }, last);
		}),
		{ seed: 2026, numRuns: 300 },
	);
});
