import { isCalendarDate } from './dates.js';

// Each reader takes a value as people type it and returns its one stored form, or null.

/** Composes Hangul and drops outer spaces, NULs and broken surrogates. Symbols stay as written. */
export const tidyText = (text) =>
	text
		.replace(/[\0\u200B\uFEFF\uD800-\uDFFF]/gu, '')
		.normalize('NFC')
		.trim();

/** For names and codes: also folds full-width characters and runs of spaces. */
export const tidyLine = (text) => tidyText(text).normalize('NFKC').replace(/\s+/g, ' ');

/** `010-1234-5678` and `+82 10 1234 5678` both give `01012345678`. */
export function readMobile(text) {
	const digits = tidyLine(text)
		.replace(/[\s().\-‐-―]/g, '')
		.replace(/^\+?820?/, '0');
	return /^01(0\d{8}|[16-9]\d{7,8})$/.test(digits) ? digits : null;
}

/** Year first only (`19880701`, `1988.7.1`, `1988년 7월 1일`): other orders are ambiguous. */
export function readDate(text) {
	const line = tidyLine(text);
	const parts =
		/^(\d{4})(\d{2})(\d{2})$/.exec(line) ??
		/^(\d{4}) ?[-./년 ] ?(\d{1,2}) ?[-./월 ] ?(\d{1,2}) ?[.일]?$/.exec(line);
	if (!parts) return null;
	const date = `${parts[1]}-${parts[2].padStart(2, '0')}-${parts[3].padStart(2, '0')}`;
	return isCalendarDate(date) ? date : null;
}

const LARGE_UNITS = { 조: 1e12, 억: 1e8, 만: 1e4 };
const SMALL_UNITS = { 천: 1e3, 백: 100, 십: 10 };
const LATIN_UNITS = { b: 1e9, m: 1e6, k: 1e3 };
const NUMBER = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

const readNumber = (text) => (NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN);

/** Sums `5천3백` or `1억5,000만`; each unit may stand once, largest first. */
function sumUnits(text, units, readCount) {
	let rest = text;
	let total = 0;
	for (const [unit, size] of Object.entries(units)) {
		const at = rest.indexOf(unit);
		if (at === -1) continue;
		total += (at === 0 ? 1 : readCount(rest.slice(0, at))) * size;
		rest = rest.slice(at + 1);
	}
	return rest ? total + readCount(rest) : total;
}

/** Whole won from `500,000원`, `₩500000`, `50만`, `1억 5천만` or `1.5M`. */
export function readWon(text) {
	const bare = tidyLine(text)
		.toLowerCase()
		.replace(/^(₩|krw)|(원|won|krw)$| /g, '');
	// In speech "1억 5천" drops its 만, and "50.000" may use the dot to group thousands.
	if (!bare || /억[^만]*[천백십]$|^\d+\.\d{3}$/.test(bare)) return null;
	const latin = LATIN_UNITS[bare.at(-1)];
	const won = latin
		? readNumber(bare.slice(0, -1)) * latin
		: sumUnits(bare, LARGE_UNITS, (count) => sumUnits(count, SMALL_UNITS, readNumber));
	const whole = Math.round(won);
	return Number.isSafeInteger(whole) && Math.abs(won - whole) < 0.001 ? whole : null;
}
