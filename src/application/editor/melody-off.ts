import { setLevel } from '@domain/song/levels';
import type { Notices } from '../notices';
import type { Editor } from './editor';

interface MelodyOffNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply'>;
	readonly notices: Pick<Notices, 'show'>;
}

/** Notes sound as they are touched even while the melody is Off, so on Play they would seem lost. */
export function tellIfMelodyIsOff({ editor, notices }: MelodyOffNeeds): void {
	if (editor.store.getState().song?.levels.melody !== 'off') return;
	notices.show('The melody is Off in Pattern.', {
		label: 'Turn it on',
		run: () => editor.apply((song) => setLevel(song, 'melody', 'normal')),
	});
}
