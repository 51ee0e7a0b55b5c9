import type { Chord } from './chord';
import { hasTones, TONE } from './quality';
import { chordRole, type Role } from './role';

const countOutside = (roles: readonly Role[]): number =>
	roles.filter((role) => role === 'outside').length;

/**
 * The roles of a few chords with no key given. Home is the first of them that leaves the fewest
 * outside: Dm7 G7 C is away, pull, home.
 */
export function rolesAmongThemselves(chords: readonly Chord[]): Role[] {
	const readings = chords.map(({ root, quality }) => {
		const scale = hasTones(quality, TONE.minorThird) ? 'minor' : 'major';
		return chords.map((chord) => chordRole(chord, { root, scale }));
	});
	const fewest = Math.min(...readings.map(countOutside));
	return readings.find((roles) => countOutside(roles) === fewest) ?? [];
}
