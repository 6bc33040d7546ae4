/**
 * Every failed call. `code` is the server's, or one of 'network', 'timeout', 'cancelled', 'session_ended' and
 * 'reauth_cancelled'. It carries no request, so a crash report cannot leak a token or a body.
 */
export class ApiError extends Error {
	constructor(code, { status = 0, message = code, details = {} } = {}) {
		super(message);
		Object.assign(this, { name: 'ApiError', code, status, details });
	}
}

const NO_REPLY_CODES = { ECONNABORTED: 'timeout', ETIMEDOUT: 'timeout', ERR_CANCELED: 'cancelled' };
const PROXY_STATUSES = [502, 503, 504];

export function toApiError({ response, code: axiosCode }) {
	if (!response) return new ApiError(NO_REPLY_CODES[axiosCode] ?? 'network');
	const { status, data } = response;
	if (typeof data?.code === 'string') {
		const { code, message, ...details } = data;
		return new ApiError(code, { status, message, details });
	}
	// Without our error body, the reply came from a proxy that could not reach the server.
	if (PROXY_STATUSES.includes(status)) return new ApiError('network');
	return new ApiError(status === 413 ? 'too_large' : 'unknown', { status });
}

/** The server may or may not have acted, so a retry must be the same request. */
export const isUnanswered = (error) => !(error.status >= 400 && error.status < 500);

export const isUnreachable = (error) => error.code === 'network' || error.code === 'timeout';
