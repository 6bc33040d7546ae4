import { isTheirs, judgeLines } from './counting.js';
import { distinctPolicies, policyKey, UNASSIGNED } from './policies.js';

/**
 * One person's portfolio, out of everything that the customer holds (the reply of GET /coverage).
 * Without a person it is the customer's own.
 */
export function portfolioFor({ asOf, consented, persons, policies, insurers }, personId) {
	return {
		asOf,
		person:
			persons.find((person) => person.id === personId) ?? persons.find(({ relation }) => relation === 'self'),
		policies,
		ownOnly: !consented,
		staleInsurers: insurers.filter(({ stale }) => stale).map(({ name, fetchedAt }) => ({ name, fetchedAt })),
	};
}

/** Each name that other insurers sent, with whom it stands for and the products that carry it. */
export function insuredNames({ policies }) {
	const names = new Map();
	for (const { productName, coverages } of policies) {
		for (const { insuredName: name, insured } of coverages.filter((line) => line.insuredName)) {
			const products = new Set(names.get(name)?.products).add(productName);
			names.set(name, { name, personId: insured, products: [...products] });
		}
	}
	return [...names.values()];
}

/** One policy's lines by insured person, each judged for that person. `person` is null for unknown names. */
export function linesOfPolicy(household, policy) {
	const key = policyKey(policy);
	const distinct = distinctPolicies(household.policies);
	return [...new Set(policy.coverages.map((line) => line.insured))].map((personId) => {
		const portfolio = portfolioFor(household, personId);
		const isUnknown = personId === UNASSIGNED;
		const belongs = (line) => (isUnknown ? line.reason === 'unassigned' : isTheirs(line));
		const lines = judgeLines(portfolio, distinct).filter((line) => line.policyKey === key && belongs(line));
		return { person: isUnknown ? null : portfolio.person, lines };
	});
}
