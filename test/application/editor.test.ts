import { expect, it } from 'vitest';
import { songOf } from '@/test/support/songs';
import { createTestApp } from '@/test/support/test-app';
import { deleteBars } from '@domain/song/edits/bar-edits';
import { setTempo } from '@domain/song/tempo';

function openEditor() {
	const { editor, notices } = createTestApp();
	editor.open(songOf('C', { tempo: 100 }));
	return {
		editor,
		notices,
		changeTempo: (tempo) => editor.apply((song) => setTempo(song, tempo)),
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
