import Table from 'cli-table3';
import { seoulDate, seoulTime } from '../../domain/dates.js';

/** Customers' text must not steer a terminal, so control characters other than line breaks are shown as �. */
export const printable = (value) =>
	String(value ?? '').replace(/(?!\n)[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu, '\uFFFD');

const cell = (value) =>
	printable(value !== null && typeof value === 'object' ? JSON.stringify(value) : value);

const RULES = [
	'top',
	'top-mid',
	'top-left',
	'top-right',
	'bottom',
	'bottom-mid',
	'bottom-left',
	'bottom-right',
];
const SIDES = ['left', 'left-mid', 'mid', 'mid-mid', 'right', 'right-mid'];
const chars = { ...Object.fromEntries([...RULES, ...SIDES].map((name) => [name, ''])), middle: '  ' };

/** Rows of cells as aligned text; Hangul counts as two columns. */
export function formatTable(rows, { head, colAligns } = {}) {
	const table = new Table({
		head: head ?? [],
		colAligns: colAligns ?? [],
		chars,
		style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
	});
	for (const row of rows) table.push(row.map(cell));
	return table.toString().replace(/ +$/gm, '');
}

export const koreanTime = (instant) => (instant ? `${seoulDate(instant)} ${seoulTime(instant)}` : '');

export const printJson = (value) => console.log(JSON.stringify(value, null, 2));
