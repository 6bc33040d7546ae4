import { CATEGORIES } from './categories.js';
import { judgeLines, totalsByCategory } from './counting.js';
import { distinctPolicies } from './policies.js';
import { profileOf, targetsFor } from './targets.js';

const againstTargets = (held, targets) =>
	CATEGORIES.map((category) => ({
		category,
		held: held[category] ?? 0,
		recommended: targets[category].amount,
		gap: Math.max(0, targets[category].amount - (held[category] ?? 0)),
	}));

/** The six totals and what they were made from: all that a view at a glance needs. */
export function addUp(portfolio, guideline) {
	const distinct = distinctPolicies(portfolio.policies);
	const lines = judgeLines(portfolio, distinct);
	const profile = profileOf(portfolio.person, portfolio.asOf, guideline);
	const targets = targetsFor(profile, guideline);
	const perCategory = againstTargets(totalsByCategory(lines.filter((line) => line.counted)), targets);
	return { distinct, lines, profile, targets, perCategory };
}
