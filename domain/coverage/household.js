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
