import { alternativesKey } from './counting.js';
import { PROFILE_FIELDS } from './targets.js';

const indexBy = (items, keyOf) => new Map(items.map((item) => [keyOf(item), item]));

/** Pairs of what each side holds under one key; a side that lacks it has undefined. */
function pairs(before, after, keyOf) {
	const [earlier, later] = [indexBy(before, keyOf), indexBy(after, keyOf)];
	return [...new Set([...earlier.keys(), ...later.keys()])].map((key) => [earlier.get(key), later.get(key)]);
}

const countedLines = (report) => report.lines.filter((line) => line.counted);

/** What changed from one report to a later one of the same person. */
export function compareReports(before, after) {
	const categories = pairs(before.perCategory, after.perCategory, (row) => row.category)
		.filter(([from, to]) => from.held !== to.held || from.recommended !== to.recommended)
		.map(([from, to]) => ({ category: to.category, from, to }));
	const lines = pairs(countedLines(before), countedLines(after), alternativesKey)
		.filter(([from, to]) => from?.amount !== to?.amount)
		.map(([from, to]) => ({ line: to ?? from, from: from?.amount ?? 0, to: to?.amount ?? 0 }));
	const policies = pairs(before.policies, after.policies, (policy) => policy.key)
		.filter(([from, to]) => from?.status !== to?.status)
		.map(([from, to]) => ({ policy: to ?? from, from: from?.status ?? null, to: to?.status ?? null }));
	const inputs = [
		...PROFILE_FIELDS.map((field) => ({ field, from: before.person[field], to: after.person[field] })),
		{ field: 'monthlyPremium', from: before.premiums.monthly, to: after.premiums.monthly },
		{ field: 'guideline', from: before.guidelineVersion, to: after.guidelineVersion },
	].filter(({ from, to }) => from !== to);
	const unchanged = [categories, lines, policies, inputs].every((changes) => changes.length === 0);
	return { categories, lines, policies, inputs, unchanged };
}
