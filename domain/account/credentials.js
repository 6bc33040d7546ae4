import { tidyLine } from '../typed-input.js';

export const MAX_PASSWORD_LENGTH = 128;

/** A login ID ignores case, stray spaces and full-width letters. */
export const readLoginId = (text) => tidyLine(text).toLowerCase();

export const isLoginId = (loginId) => /^[a-z0-9][a-z0-9._-]{3,29}$/.test(loginId);

const KINDS = [/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/];
const RUNS = [
	'01234567890123456789',
	'09876543210987654321',
	'abcdefghijklmnopqrstuvwxyz',
	'qwertyuiopasdfghjkl',
];
const FAVOURITES =
	/^(password|passw0rd|p@ssw0rd|qwerty?|qwer|asdf|abcd?|iloveyou|1q2w3e4r(5t)?|q1w2e3r4)[\d!@#]*$/;

/**
 * Why a new password is refused, or null. It needs 8 characters of two kinds, or 10 of one, and must not be
 * among the first that a guesser would try.
 */
export function passwordProblem(password, loginId) {
	const kinds = KINDS.filter((kind) => kind.test(password)).length;
	if ([...password].length < (kinds > 1 ? 8 : 10)) return 'password_too_short';
	const plain = password.toLowerCase();
	if (loginId && plain.includes(loginId)) return 'password_has_login_id';
	const guessable =
		new Set(plain).size < 4 || RUNS.some((run) => run.includes(plain)) || FAVOURITES.test(plain);
	return guessable ? 'password_too_simple' : null;
}

/** `01012345678` as `010-1234-5678`. */
export const formatMobile = (mobile) => mobile.replace(/^(\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');

export const maskMobile = (mobile) => formatMobile(mobile).replace(/-\d+-/, '-****-');
