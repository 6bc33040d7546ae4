const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** For money that moves: `₩1,234,567` or `1,234,567원`. */
export const exactWon = (won, language) => (language === 'ko' ? `${grouped(won)}원` : `₩${grouped(won)}`);

const ENGLISH_UNITS = [
	[1e9, 'B'],
	[1e6, 'M'],
	[1e3, 'K'],
];

/** For cover: `₩150M` or `1억 5,000만 원`. Never rounds: an uneven amount is written out. */
export function briefWon(won, language) {
	if (language === 'ko') {
		if (won === 0 || won % 1e4 !== 0) return exactWon(won, language);
		const eok = Math.floor(won / 1e8);
		const man = (won % 1e8) / 1e4;
		return [eok && `${grouped(eok)}억`, man && `${grouped(man)}만`, '원'].filter(Boolean).join(' ');
	}
	const [size, unit] = ENGLISH_UNITS.find(([least]) => won >= least) ?? [];
	return size && won % (size / 100) === 0 ? `₩${won / size}${unit}` : exactWon(won, language);
}
