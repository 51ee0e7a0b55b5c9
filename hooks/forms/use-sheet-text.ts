import { useState } from 'react';
import { refuseLength } from '@domain/song/sheet/sheet-length';

export interface SheetText {
	readonly text: string;
	/** Why the last change was not taken. */
	readonly refusal: string | null;
	readonly setText: (text: string) => void;
}

/** Text past the limit never enters the field, which would take seconds to lay it out. */
export function useSheetText(): SheetText {
	const [text, setText] = useState('');
	const [refusal, setRefusal] = useState<string | null>(null);
	return {
		text,
		refusal,
		setText: (typed) => {
			const tooLong = refuseLength(typed);
			setRefusal(tooLong?.message ?? null);
			if (!tooLong) setText(typed);
		},
	};
}
