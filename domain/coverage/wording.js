import { ageOn } from '../dates.js';
import { countEnough, standing } from './categories.js';
import en from './wording/en.js';
import ko from './wording/ko.js';

// A report reads the same in the app, in its PDF, on the command line and on the expert's desk.

export const wordsIn = (language) => (language === 'ko' ? ko : en);

/** @returns {{ title: string, detail: string, advice: string }} */
export const describeFinding = ({ kind, category, params }, language) =>
	wordsIn(language).findings[kind](params, category);

/** The formula of a target, with the person's own numbers in it. */
export const describeTarget = (target, language) => wordsIn(language).targets[target.rule](target);

export const describeVerdict = (perCategory, language) =>
	wordsIn(language).verdict(countEnough(perCategory), perCategory.length);

export const describeStanding = (row, language) => wordsIn(language).standings[standing(row)](row.gap);

export const describePremiums = (report, language) =>
	wordsIn(language).premiums(report.policies.length, report.premiums);

/** Null when everything was stated, and for a child, whose targets rest on none of it. */
export function describeAssumptions(person, language) {
	if (!person.isAdult || person.assumed.length === 0) return null;
	const words = wordsIn(language);
	return words.assumed(person.assumed.map((field) => words.assumptions[field](person[field])));
}

export function describeAmount({ amount, currency = 'KRW' }, language) {
	return currency === 'KRW' ? wordsIn(language).won(amount) : `${currency} ${amount.toLocaleString('en-US')}`;
}

export function describeTerm({ endDate }, birthDate, language) {
	const words = wordsIn(language);
	return endDate && endDate < '9999' ? words.untilAge(ageOn(birthDate, endDate)) : words.wholeLife;
}
