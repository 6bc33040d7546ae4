import { tidyLine } from '../typed-input.js';

/** A KCD code as it is printed or typed: `j20.9`, `J209` and `J 20,9` all give `J20.9`. Otherwise null. */
export function readDiagnosisCode(text) {
	const parts = /^([A-Z]\d{2})[.,-]?(\d{0,3})$/.exec(tidyLine(text).replaceAll(' ', '').toUpperCase());
	if (!parts) return null;
	return parts[2] ? `${parts[1]}.${parts[2]}` : parts[1];
}
