import { optional } from '@insurance-claims/domain/fields';
import { answersSchema, noteField } from '@insurance-claims/domain/health/application-schemas';
import { wishableDates } from '@insurance-claims/domain/health/applications';
import { regionOf } from '@insurance-claims/domain/health/regions';
import { z } from 'zod';

export const formSchema = ({ fields }, today) => z.object({ answers: answersSchema(fields, today), note: optional(noteField) });

const FIRST_ANSWERS = {
	mobile: ({ mobile }) => mobile ?? '',
	place: ({ address }) => ({ region: regionOf(address ?? ''), hospital: null }),
	dates: () => [],
};

/** A form's answers before any typing: what we know of the customer, and otherwise blanks. */
export const firstAnswers = ({ fields }, known) =>
	Object.fromEntries(fields.map(({ name, type }) => [name, FIRST_ANSWERS[type]?.(known) ?? '']));

/** An earlier application's answers for a new form, less the dates that have passed. */
export function reusableAnswers({ answers, lines }, today) {
	const { min } = wishableDates(today);
	const dates = lines.filter(({ type }) => type === 'dates').map(({ name, value }) => [name, value.filter((date) => date >= min)]);
	return { ...answers, ...Object.fromEntries(dates) };
}
