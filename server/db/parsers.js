function safeNumber(text) {
	const number = Number(text);
	if (Math.abs(number) > Number.MAX_SAFE_INTEGER)
		throw new RangeError('A stored number is too large to read.');
	return number;
}

/** By type id, for both engines: bigint and numeric (which sums are) as numbers, a date as its text. */
export const PARSERS = { 20: safeNumber, 1700: safeNumber, 1082: (text) => text };
