import { describe, expect, it } from 'vitest';
import { createPlayer, settle } from '@/test/support/player';
import { previewSetup } from '@domain/accompaniment/progression-song';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';

const [first, second] = PROGRESSIONS.slice(0, 2).map((each) => previewSetup(each));

async function previewing(setup) {
	const app = createPlayer();
	app.progressionPreview.play(setup);
	await settle();
	app.wait(1);
	return app;
}

describe('a progression preview', () => {
	it('takes another key without a break', async () => {
		const { engine, progressionPreview, transport } = await previewing(first);
		const position = transport.position();
		progressionPreview.follow({ ...first, keyRoot: 2 });
		expect(progressionPreview.store.getState().setup.keyRoot).toBe(2);
		expect(transport.position()).toBe(position);
		expect(engine.stopAlls).toBe(0);
	});

	it('stops when another progression is chosen', async () => {
		const { progressionPreview, transport } = await previewing(first);
		expect(transport.isPlaying('progression preview')).toBe(true);
		progressionPreview.follow(second);
		expect(transport.isPlaying('progression preview')).toBe(false);
	});
});
