import { expect, it } from 'vitest';
import { looping, songOf, withTune } from '@/test/support/songs';
import { createTestApp } from '@/test/support/test-app';
import { deleteBars, insertBars } from '@domain/song/edits/bar-edits';
import { deleteChord } from '@domain/song/edits/chord-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { loopBars } from '@domain/song/loop';
import { setTempo } from '@domain/song/tempo';

const bars = (fromBar, toBar) => ({ fromBar, toBar });

function openEditor(text = 'C') {
	const { editor, notices } = createTestApp();
	editor.open(withTune(songOf(text, { tempo: 100 }), [[0, 1, 64]]));
	return {
		editor,
		notices,
		changeTempo: (tempo) => editor.apply((song) => setTempo(song, tempo)),
		song: () => editor.store.getState().song,
		tempo: () => editor.store.getState().song.tempo,
		undoSteps: () => editor.history.getState().pastStates.length,
	};
}

it('undoes and redoes the last 50 edits', () => {
	const { editor, changeTempo, tempo } = openEditor();
	for (let bpm = 101; bpm <= 160; bpm++) changeTempo(bpm);
	for (let step = 0; step < 60; step++) editor.undo();
	expect(tempo()).toBe(110);
	for (let step = 0; step < 60; step++) editor.redo();
	expect(tempo()).toBe(160);
});

it('counts a drag as one step', () => {
	const { editor, changeTempo, tempo } = openEditor();
	editor.beginGesture();
	[100, 110, 120, 130].forEach(changeTempo);
	editor.endGesture();
	changeTempo(90);
	editor.undo();
	expect(tempo()).toBe(130);
	editor.undo();
	expect(tempo()).toBe(100);
});

it('spends no step on a selection, an edit that changes nothing or a refusal', () => {
	const { editor, notices, changeTempo, undoSteps } = openEditor();
	editor.selectBlock(0);
	changeTempo(100);
	expect(editor.apply((song, newId) => deleteBars(song, { fromBar: 0, toBar: 1 }, newId))).toBe(
		false,
	);
	expect(notices.store.getState().current.message).toBe('A song needs at least one bar.');
	expect(undoSteps()).toBe(0);
});

it('counts a visit to a sheet as no step if it ends where it began, and keeps Redo', () => {
	const { editor, changeTempo, tempo, undoSteps } = openEditor();
	changeTempo(90);
	editor.undo();
	editor.beginGesture();
	[101, 102, 100].forEach(changeTempo);
	for (const root of [5, 7, 0]) editor.apply((song) => transposeSong(song, root));
	editor.endGesture();
	expect(undoSteps()).toBe(0);
	editor.redo();
	expect(tempo()).toBe(90);
});

it('spends no step on the loop, and keeps it through Undo and Redo', () => {
	const { editor, changeTempo, song, undoSteps } = openEditor('C G Am F');
	changeTempo(90);
	editor.apply((current) => looping(current, 1, 3));
	expect(undoSteps()).toBe(1);
	editor.undo();
	expect([song().tempo, song().loopOn, loopBars(song())]).toEqual([100, true, bars(1, 3)]);
	editor.apply((current) => looping(current, 2, 4));
	editor.redo();
	expect([song().tempo, loopBars(song())]).toEqual([90, bars(2, 4)]);
});

it.each([
	['on its own bars', bars(4, 6), bars(2, 4)],
	['over the whole song', bars(0, 6), bars(0, 4)],
	['on what is left of it', bars(0, 3), bars(0, 1)],
	['over the song once its bars are gone', bars(1, 3), bars(0, 4)],
])('keeps the loop %s when Undo takes inserted bars away', (_, before, after) => {
	const { editor, song } = openEditor('C G Am F');
	editor.apply((current, newId) => insertBars(current, 1, 2, newId));
	editor.apply((current) => looping(current, before.fromBar, before.toBar));
	editor.undo();
	expect(loopBars(song())).toEqual(after);
});

it.each([
	['a chord', (song) => deleteChord(song, song.chords[2]), bars(2, 3), bars(2, 3)],
	['middle bars', (song, newId) => deleteBars(song, bars(1, 3), newId), bars(1, 3), bars(1, 2)],
	['last bars', (song, newId) => insertBars(song, 5, 2, newId), bars(4, 5), bars(5, 7)],
	['the tempo', (song) => setTempo(song, 60), null, null],
])('tells which bars Undo and Redo of %s change', (_, edit, undone, redone) => {
	const { editor } = openEditor('C G Am F Em');
	editor.apply(edit);
	editor.undo();
	expect(editor.store.getState().restoredBars).toEqual(undone);
	editor.redo();
	expect(editor.store.getState().restoredBars).toEqual(redone);
});

it('never undoes into the song that was open before', () => {
	const { editor, changeTempo, tempo } = openEditor();
	changeTempo(120);
	editor.open(songOf('G', { tempo: 80 }));
	editor.undo();
	expect(tempo()).toBe(80);
});

it('withdraws a toast once the song changes, so that its Undo cannot take another step', () => {
	const { editor, notices, changeTempo } = openEditor();
	for (const change of [() => changeTempo(90), editor.undo, editor.redo, editor.close]) {
		notices.show('Deleted 8 notes', { label: 'Undo', run: editor.undo });
		editor.selectBlock(0);
		expect(notices.store.getState().current).not.toBeNull();
		change();
		expect(notices.store.getState().current).toBeNull();
	}
});
