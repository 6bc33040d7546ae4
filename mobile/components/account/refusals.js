import { ApiError } from '@/api/errors';

/** Adds what the text of a lock needs: its end on a Korean clock, and the minutes until then. */
export function withLockEnd(error, format) {
	if (error.code !== 'account_locked') return error;
	const { lockedUntil, retryAfterSeconds } = error.details;
	const details = { time: format.time(lockedUntil), minutes: Math.ceil(retryAfterSeconds / 60) };
	return new ApiError(error.code, { status: error.status, details });
}

/** Puts the server's refusal of a login ID or a new password beside that field, and throws it on. */
export const markField = (form) => (error) => {
	const field =
		error.code === 'login_id_taken' ? { path: 'loginId', code: error.code } : error.details?.fields?.[0];
	if (field?.path in form.getValues()) {
		form.setError(field.path, { type: 'server', message: field.code }, { shouldFocus: true });
	}
	throw error;
};
