import { ageOn } from '../dates.js';

/** A contract in one of these states entitles its holder to the services that need one. */
export const ENTITLING_STATUSES = ['active', 'paidUp'];

/** A rule as the conditions that it sets, for showing who may use a service. */
export function conditionsOf({ minAge, maxAge, sex, selfOnly, needsContract }) {
	return [
		minAge != null && { code: 'minAge', age: minAge },
		maxAge != null && { code: 'maxAge', age: maxAge },
		sex && { code: 'sex', sex },
		selfOnly && { code: 'selfOnly' },
		needsContract && { code: 'needsContract' },
	].filter(Boolean);
}

/** The conditions of a rule that a person does not meet. None means eligible. */
export function unmetConditions(rule, { person, hasContract, today }) {
	const age = ageOn(person.birthDate, today);
	const met = {
		minAge: age >= rule.minAge,
		maxAge: age <= rule.maxAge,
		sex: person.sex === rule.sex,
		selfOnly: person.relation === 'self',
		needsContract: hasContract,
	};
	return conditionsOf(rule).filter(({ code }) => !met[code]);
}
