/** Names who plays, so that each button shows its own state and stops only its own sound. */
export type Source =
	| 'song'
	| 'chord'
	| 'jam'
	| 'take'
	| 'earharmony'
	| 'song preview'
	| 'band preview'
	| 'progression preview'
	| 'section preview';
