export const PHONE_PAGE = {
	width: 360,
	barsPerRow: 4,
	wordsUnder: 'headings',
	wordsFont: { fontSize: 14, lineHeight: 20 },
};
