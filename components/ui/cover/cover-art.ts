import { COVER_BLANK_INK, COVER_GROUNDS, COVER_INKS } from '@/lib/theme/cover-colors';
import { withoutRepeats, type Chord } from '@domain/theory/chord';
import { rolesAmongThemselves } from '@domain/theory/own-roles';
import { diceFor } from './dice';
import { MOTIFS } from './motifs';
import type { CoverShape } from './shapes';

interface CoverArt {
	readonly ground: string;
	readonly isMirrored: boolean;
	/** From the back to the front. */
	readonly layers: readonly { readonly shape: CoverShape; readonly ink: string }[];
}

/**
 * The id chooses the picture and its ground, so songs on one progression differ and no edit redraws
 * one. Each chord colours a shape by its role.
 */
export function coverArt(id: string, chords: readonly Chord[]): CoverArt {
	const dice = diceFor(id);
	const ground = dice.pick(COVER_GROUNDS);
	const isMirrored = dice.pick([false, true]);
	const shapes = dice.pick(MOTIFS)(dice);
	const firstChord = dice.roll(0, shapes.length - 1);
	// A short loop comes round again, as it will once it is a verse.
	const looped = withoutRepeats([...chords, ...chords]).slice(0, shapes.length);
	const roles = rolesAmongThemselves(looped);
	const layers = shapes.map((shape, depth) => {
		const role = roles.at(((firstChord + depth) % shapes.length) % roles.length);
		return { shape, ink: role ? COVER_INKS[role][depth] : COVER_BLANK_INK };
	});
	return { ground, isMirrored, layers };
}
