import { DAY_MS, MINUTE_MS } from '../dates.js';

const HALF_LIFE_MS = 14 * DAY_MS;
const VISIT_MS = 10 * MINUTE_MS;
// Two recent visits pass this, and a single one never does.
const SUGGEST_FROM = 1.5;
const MAX_SUGGESTIONS = 3;

const sinceLastUse = ({ usedAt }, now) => Math.max(0, now - new Date(usedAt));

/** Each visit is worth 1, and half of that two weeks later. */
export const fadedScore = (usage, now) => usage.score * 0.5 ** (sinceLastUse(usage, now) / HALF_LIFE_MS);

/**
 * A menu's usage after it is opened. Going back and forth within ten minutes is one visit.
 * @param {{ score: number, usedAt: Date | string } | undefined} usage
 */
export function afterUse(usage, now) {
	if (!usage) return { score: 1, usedAt: now };
	return sinceLastUse(usage, now) < VISIT_MS ? usage : { score: fadedScore(usage, now) + 1, usedAt: now };
}

/** The menus worth pinning, most used first. */
export const menusToSuggest = (usages, pinnedMenus, now) =>
	usages
		.filter((usage) => !pinnedMenus.includes(usage.menu) && fadedScore(usage, now) >= SUGGEST_FROM)
		.sort((a, b) => fadedScore(b, now) - fadedScore(a, now))
		.slice(0, MAX_SUGGESTIONS)
		.map((usage) => usage.menu);
