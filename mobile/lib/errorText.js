import { i18n } from '@/lib/i18n';

/** The user, or a lock, stopped the call, so there is nothing to report. */
export const isCalledOff = ({ code }) => ['cancelled', 'reauth_cancelled', 'session_ended'].includes(code);

/** Words a failed call, a form field's error or a bare code, from whichever area has `errors.<code>`. */
export function errorText(error, language = i18n.language) {
	const code = typeof error === 'string' ? error : (error.code ?? error.message);
	const ns = Object.keys(i18n.store.data[language]);
	// A form field's error has a `type`; anything else without a text is our fault, not the user's.
	const fallback = error.type && !error.code ? 'invalid' : 'unknown';
	return i18n.t([`errors.${code}`, `errors.${fallback}`], { ns, lng: language, replace: error.details });
}
