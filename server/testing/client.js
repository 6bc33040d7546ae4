/**
 * Calls the API over HTTP. Each method resolves to `{ status, headers, body }`; the same method on `.ok`
 * resolves to the body, and throws unless the call succeeded.
 */
export function createClient(baseUrl, token) {
	async function call(method, path, body, headers) {
		const isRaw = body instanceof FormData || body instanceof Uint8Array || typeof body === 'string';
		const response = await fetch(`${baseUrl}${path}`, {
			method,
			body: isRaw ? body : JSON.stringify(body),
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
				...headers,
			},
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const isJson = response.headers.get('content-type')?.includes('application/json');
		return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
	}

	async function callOk(method, path, ...rest) {
		const { status, body } = await call(method, path, ...rest);
		if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
		return body;
	}

	const methods = (send) => ({
		get: (path, headers) => send('GET', path, undefined, headers),
		...Object.fromEntries(
			['post', 'put', 'patch', 'delete'].map((name) => [
				name,
				(...args) => send(name.toUpperCase(), ...args),
			]),
		),
	});
	return { token, call, ...methods(call), ok: methods(callOk) };
}
