import { isInForce } from '../contracts/states.js';
import { policyKey, UNASSIGNED } from './policies.js';
import { classify } from './riders/classify.js';
import { plainName } from './riders/parts.js';

/** A daily amount above this is the rider's face amount, of which the benefit is some unstated part. */
export const MAX_DAILY_BENEFIT = 1_000_000;

/** The reasons that the customer can settle by correcting the line. */
export const UNREAD_REASONS = ['unclassified', 'unclear', 'faceAmount', 'foreignCurrency'];

const UNREADABLE = {
	category: 'other',
	scope: 'unclear',
	cause: 'any',
	limit: null,
	topic: null,
	alsoDisability: false,
};
const SAYS_RENEWABLE = /(?:^|[^비])갱신/;

/** Why the line pays this person nothing on this date, whatever it covers. */
function whyNotLive(line, status, { person, asOf }) {
	const insured = line.insured ?? person.id;
	if (insured !== person.id) return insured === UNASSIGNED ? 'unassigned' : 'otherPerson';
	if (!isInForce({ status })) return status;
	if (line.endDate && line.endDate < asOf) return 'expired';
	if (line.startDate && line.startDate > asOf) return 'notStarted';
	return null;
}

function whyUnreadable(line, amount, basis) {
	if (line.currency && line.currency !== 'KRW' && line.correction?.amount == null) return 'foreignCurrency';
	return basis === 'perDay' && amount > MAX_DAILY_BENEFIT ? 'faceAmount' : null;
}

function whyNotGeneral({ category, scope, cause, limit }) {
	if (category === 'other') return scope === 'unclear' ? 'unclassified' : 'otherBenefit';
	if (cause === 'accident' && limit !== 'traffic') return 'accidentOnly';
	return limit ?? (scope === 'unclear' ? 'unclear' : null);
}

function describeLine(line, policy, key, isTrusted, portfolio) {
	const amount = line.correction?.amount ?? line.amount;
	const read = classify(line);
	const unreadable = whyUnreadable(line, amount, read.basis);
	const reading = unreadable ? { ...read, ...UNREADABLE } : read;
	const notLive = isTrusted ? whyNotLive(line, line.status ?? policy.status, portfolio) : 'duplicatePolicy';
	return {
		name: line.name,
		category: reading.category,
		counted: false,
		reason: notLive ?? unreadable ?? whyNotGeneral(reading) ?? 'alternative',
		amount,
		currency: unreadable === 'foreignCurrency' ? line.currency : 'KRW',
		basis: reading.basis,
		scope: reading.scope,
		cause: reading.cause,
		limit: reading.limit,
		topic: reading.topic,
		alsoDisability: reading.alsoDisability,
		benefit: reading.benefit,
		live: notLive === null,
		renewable: line.renewable ?? SAYS_RENEWABLE.test(line.name),
		startDate: line.startDate ?? null,
		endDate: line.endDate ?? null,
		byCustomer: Boolean(line.correction),
		id: line.id ?? null,
		policyKey: key,
		insurer: policy.insurer,
	};
}

/** Whether the line pays whatever the illness, or whatever the accident. */
export const paysFor = (line, cause) =>
	line.category !== 'other' && (line.scope === 'any' || line.scope === cause);

/** Lines with the same key never add up. Indemnity repays one bill, however many policies share it. */
export const alternativesKey = (line) =>
	line.category === 'medical' ? 'medical' : `${line.policyKey}|${line.category}|${line.benefit}`;

export const lastDay = (line) => line.endDate ?? '9999-12-31';

const isBetter = (line, other) =>
	line.amount === other.amount ? lastDay(line) > lastDay(other) : line.amount > other.amount;

/** The live lines that pay for a cause, with alternatives taken once, at their highest. */
export function payingLines(lines, cause) {
	const best = new Map();
	for (const line of lines) {
		if (!line.live || !paysFor(line, cause)) continue;
		const key = alternativesKey(line);
		const other = best.get(key);
		if (!other || isBetter(line, other)) best.set(key, line);
	}
	return [...best.values()];
}

/** What an accident would set off. A line for both death and disability stands under each. */
export function accidentLines(lines) {
	const asDisability = lines
		.filter((line) => line.alsoDisability)
		.map((line) => ({ ...line, category: 'disability' }));
	return payingLines([...lines, ...asDisability], 'accident');
}

export function totalsByCategory(lines) {
	const totals = {};
	for (const { category, amount } of lines) totals[category] = (totals[category] ?? 0) + amount;
	return totals;
}

/** One organ group alone covers certain cancers. Several in one policy are general cover, sold in parts. */
function joinOrganGroups(lines) {
	const groups = lines.filter(
		(line) => line.limit === 'organGroup' && (line.live || line.reason === 'notStarted'),
	);
	const namesByPolicy = new Map(groups.map((line) => [line.policyKey, new Set()]));
	for (const line of groups) namesByPolicy.get(line.policyKey).add(plainName(line.name));
	for (const line of groups) {
		if (namesByPolicy.get(line.policyKey).size === 1) continue;
		Object.assign(line, { scope: 'illness', limit: null, reason: line.live ? 'alternative' : line.reason });
	}
}

/** Every line of the portfolio, in its order, with whether it counts and why. */
export function judgeLines(portfolio, distinct) {
	const lines = [];
	for (const policy of portfolio.policies) {
		const key = policyKey(policy);
		const isTrusted = distinct.get(key).copies.has(policy);
		for (const line of policy.coverages) lines.push(describeLine(line, policy, key, isTrusted, portfolio));
	}
	joinOrganGroups(lines);
	const countedDeaths = new Set();
	for (const line of payingLines(lines, 'illness')) {
		line.counted = true;
		line.reason = 'counted';
		if (line.category === 'death') countedDeaths.add(alternativesKey(line));
	}
	for (const line of lines) {
		if (line.reason === 'alternative' && line.category === 'medical') line.reason = 'sharedBill';
		if (
			line.reason === 'accidentOnly' &&
			line.category === 'death' &&
			countedDeaths.has(alternativesKey(line))
		) {
			line.reason = 'accidentSide';
		}
	}
	return lines;
}

/** Whether the line is this person's, counted or not. */
export const isTheirs = (line) => !['otherPerson', 'unassigned', 'duplicatePolicy'].includes(line.reason);

export const theirLines = (lines, category) =>
	lines.filter((line) => line.category === category && isTheirs(line));

/** Brain and heart diagnosis have no target, but customers look for them by name. */
export const namedBenefits = (lines) =>
	lines.filter((line) => line.live && line.category === 'other' && ['brain', 'heart'].includes(line.topic));
