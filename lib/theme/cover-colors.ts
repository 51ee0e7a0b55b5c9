import type { Role } from '@domain/theory/role';

/** Covers are artwork, so they keep their colours in both themes and with every accent. */
// prettier-ignore
export const COVER_GROUNDS = [
	'#C6F1E2', '#FFEBC2', '#FFDDD8', '#E9DDFF', '#CDE5FF', '#A9C7FF', '#E4F0B8', '#FFCFE5',
	'#16295C', '#1F4FBF', '#3F2277', '#0B4046', '#5C1736', '#262833',
] as const;

/** A shade for each of a cover's four shapes, so that two chords of one role never merge. */
export const COVER_INKS: Readonly<Record<Role, readonly string[]>> = {
	home: ['#4FD6B0', '#00A58E', '#2CC0B8', '#00857C'],
	away: ['#FFC43D', '#F29D1F', '#FFCE5C', '#F58B2E'],
	pull: ['#FF8672', '#EE5D5B', '#FF9A8F', '#DB4560'],
	outside: ['#B79AFF', '#8B66E0', '#C58FF0', '#7457D1'],
};

/** For a shape that has no chord yet. It lets any ground show through. */
export const COVER_BLANK_INK = '#8C93B04D';

export const COVER_BADGE = { ground: '#FFFFFFEB', ink: '#1B1B21' } as const;
