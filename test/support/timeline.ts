export const PHONE_PAGE = {
	width: 360,
	barsPerRow: 4,
	wordsFont: { fontSize: 14, lineHeight: 20 },
};
