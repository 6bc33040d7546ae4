import { z } from 'zod';
import { dateField, emailField, lineField, mobileField, optional } from '../fields.js';
import { MAX_PASSWORD_LENGTH, isLoginId, passwordProblem, readLoginId } from './credentials.js';
import { CODE_DIGITS } from './session-rules.js';

const loginIdField = lineField(100).overwrite(readLoginId);

// Spaces and case count in a password. Only the way that Hangul is composed is evened out.
const passwordField = z
	.string('required')
	.normalize('NFC')
	.min(1, 'required')
	.max(MAX_PASSWORD_LENGTH, 'too_long');

function checkNewPassword({ password, loginId }, context) {
	const message = password && passwordProblem(password, loginId);
	if (message) context.addIssue({ code: 'custom', path: ['password'], message });
}

export const signInSchema = z.object({ loginId: loginIdField, password: passwordField });

export const passwordSchema = z.object({ password: passwordField });

export const newPasswordSchema = passwordSchema.superRefine(checkNewPassword);

export const newAccountSchema = z
	.object({
		loginId: loginIdField.refine((loginId) => !loginId || isLoginId(loginId), 'invalid_login_id'),
		password: passwordField,
	})
	.superRefine(checkNewPassword);

/** Koreans know their birth date as the six digits that open their resident number. */
function withCentury(digits, today) {
	if (!/^\d{6}$/.test(digits)) return digits;
	return `${`20${digits}` <= today.replaceAll('-', '') ? 20 : 19}${digits}`;
}

export const identitySchema = (today) =>
	z.object({
		name: lineField(50),
		birthDate: lineField(40)
			.overwrite((text) => withCentury(text, today()))
			.pipe(dateField)
			.refine((date) => date >= '1900-01-01' && date <= today(), 'invalid_birth_date'),
		mobile: mobileField,
	});

export const codeSchema = z.object({
	code: lineField(20)
		.overwrite((code) => code.replace(/[\s-]/g, ''))
		.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalid_code'),
});

/** A field that is left out stays as it is. A blank e-mail or address is removed. */
export const detailsSchema = z.object({
	mobile: mobileField.optional(),
	email: optional(emailField),
	address: optional(lineField(200)),
	marketingConsent: z.boolean().optional(),
});
