import { success, type Result } from '@domain/result';
import { readSongSheet, sheetDraft } from '@domain/song/sheet/sheet-as-song';
import { untitledName } from '@domain/song/title';
import { keyName } from '@domain/theory/key';
import { acceptedSheet, askedText, chartAnswer } from '../probe-format';

export function answer(question: { text?: unknown }): Result<object> {
	const sheet = acceptedSheet(readSongSheet(askedText(question.text)));
	const {
		title,
		tempo,
		timeSig,
		chart = [],
		sections = [],
	} = sheetDraft(sheet, untitledName([]));
	return success({
		title,
		key: keyName(sheet.key),
		tempo,
		timeSig,
		chords: chartAnswer(chart, sheet.key),
		sections: sections.map(({ name, bars }) => ({ name, bars })),
		words: sections.map(({ words }) => words),
		notices: sheet.notices,
	});
}
