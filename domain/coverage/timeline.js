import { ageOn } from '../dates.js';
import { CATEGORIES } from './categories.js';
import { alternativesKey, lastDay, paysFor } from './counting.js';

// Cover changes at the start of a line's first day and at the end of its last. A moment is the date
// with a suffix that sorts the two.
const START = '<';
const END = '>';
const startOf = (line) => (line.live ? '' : line.startDate + START);
const endOf = (line) => lastDay(line) + END;
const NEVER = endOf({});

function addChange(changes, moment, change) {
	if (change !== 0 && moment !== NEVER) changes.set(moment, (changes.get(moment) ?? 0) + change);
}

/**
 * The highest amount in force from each moment to the next. Lines claim their stretches highest first, and
 * `nextFree` skips what is taken, so that thousands of alternatives do not take quadratic time.
 */
function highestFrom(moments, alternatives) {
	const indexOf = new Map(moments.map((moment, index) => [moment, index]));
	const nextFree = moments.map((_, index) => index);
	const highest = moments.map(() => 0);

	function firstFree(from) {
		let at = from;
		while (nextFree[at] !== at) {
			nextFree[at] = nextFree[nextFree[at]];
			at = nextFree[at];
		}
		return at;
	}

	for (const line of alternatives.sort((a, b) => b.amount - a.amount)) {
		const end = indexOf.get(endOf(line));
		for (let at = firstFree(indexOf.get(startOf(line))); at < end; at = firstFree(at)) {
			highest[at] = line.amount;
			nextFree[at] = at + 1;
		}
	}
	return highest;
}

function addAlternatives(changes, alternatives) {
	if (alternatives.length === 1) {
		const [line] = alternatives;
		addChange(changes, startOf(line), line.amount);
		addChange(changes, endOf(line), -line.amount);
		return;
	}
	const moments = [...new Set([...alternatives.map(startOf), ...alternatives.map(endOf)])].sort();
	const highest = highestFrom(moments, alternatives);
	moments.forEach((moment, at) => addChange(changes, moment, highest[at] - (highest[at - 1] ?? 0)));
}

function stepsOf(changes, { birthDate, age }, asOf) {
	let held = changes.get('') ?? 0;
	const steps = [{ date: asOf, age, held }];
	for (const moment of [...changes.keys()].sort()) {
		if (moment === '' || changes.get(moment) === 0) continue;
		held += changes.get(moment);
		const date = moment.slice(0, -1);
		steps.push({ date, age: ageOn(birthDate, date), held });
	}
	return steps;
}

/**
 * Each category's cover from today on. A step that rises starts on its date; one that falls starts
 * after it.
 * @returns {Record<string, { date: string, age: number, held: number }[]>}
 */
export function coverOverTime(lines, profile, asOf) {
	const groups = new Map();
	for (const line of lines) {
		if (!(line.live || line.reason === 'notStarted') || !paysFor(line, 'illness')) continue;
		const key = alternativesKey(line);
		if (groups.has(key)) groups.get(key).push(line);
		else groups.set(key, [line]);
	}
	const changes = Object.fromEntries(CATEGORIES.map((category) => [category, new Map()]));
	for (const alternatives of groups.values())
		addAlternatives(changes[alternatives[0].category], alternatives);
	return Object.fromEntries(
		CATEGORIES.map((category) => [category, stepsOf(changes[category], profile, asOf)]),
	);
}

/** The first fall in cover; `date` is its last day at the higher amount. */
export function nextDrop(steps) {
	const at = steps.findIndex((step, index) => index > 0 && step.held < steps[index - 1].held);
	if (at === -1) return null;
	return { date: steps[at].date, age: steps[at].age, from: steps[at - 1].held, to: steps[at].held };
}
