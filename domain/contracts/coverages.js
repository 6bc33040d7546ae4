import { readCode } from '../coverage/riders/codes.js';

/** One benefit often comes as an illness line and an accident line of one name. This tells them apart. */
export function distinguishingCause(line, lines) {
	const hasNamesake = lines.some(({ name, code }) => name === line.name && code !== line.code);
	return (hasNamesake && readCode(line.code)?.cause) || null;
}
