import { z } from 'zod';
import { readDate, readMobile, readWon, tidyLine, tidyText } from './typed-input.js';

// Fields that forms and routes share. An issue's message is a code, which the app translates.

export const MAX_WON = 1_000_000_000_000;

const typed = () => z.string({ error: (issue) => (issue.input == null ? 'required' : 'not_text') });

const readWith = (read, code) => (value, context) => {
	const result = read(value);
	if (result === null) context.addIssue({ code: 'custom', message: value === '' ? 'required' : code });
	return result ?? z.NEVER;
};

export const idField = z.uuid({ error: (issue) => (issue.input ? 'invalid_id' : 'required') });

/** One line, such as a name. */
export const lineField = (max) => typed().overwrite(tidyLine).min(1, 'required').max(max, 'too_long');

/** Free text that keeps its line breaks. */
export const textField = (max) => typed().overwrite(tidyText).min(1, 'required').max(max, 'too_long');

export const choiceField = (values) =>
	z.enum(values, { error: (issue) => (issue.input ? 'invalid_choice' : 'required') });

export const dateField = typed().max(40, 'invalid_date').transform(readWith(readDate, 'invalid_date'));

export const mobileField = typed()
	.max(40, 'invalid_mobile')
	.transform(readWith(readMobile, 'invalid_mobile'));

export const emailField = lineField(254).pipe(z.email('invalid_email'));

export const instantField = z.iso.datetime({
	offset: true,
	error: (issue) => (issue.input ? 'invalid_time' : 'required'),
});

/** Whole won, as a number or as typed. */
export const wonField = z
	.union([z.number(), z.string().max(40)], {
		error: (issue) => (issue.input == null ? 'required' : 'invalid_amount'),
	})
	.transform(readWith((value) => (typeof value === 'string' ? readWon(value) : value), 'invalid_amount'))
	.pipe(z.int('invalid_amount').min(0, 'invalid_amount').max(MAX_WON, 'amount_too_large'));

/** Absent stays undefined; null and blank text become null. */
export const optional = (field) =>
	z
		.preprocess((value) => (typeof value === 'string' && !tidyText(value) ? null : value), field.nullable())
		.optional();
