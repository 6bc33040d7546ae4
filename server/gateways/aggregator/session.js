import { randomBytes } from 'node:crypto';
import { ZodError } from 'zod';
import { envelope, tokenReply } from './replies.js';

const MAX_REPLY_BYTES = 2_000_000;

/** Ends a fetch, or one policy's part of it. `reason` is safe to store and to log. */
export class Stop extends Error {
	constructor(reason) {
		super(reason);
		this.reason = reason;
	}
}

const STOPS = { 40105: 'outsideConsent', 40106: 'consentEnded', 40403: 'notCustomer', 42901: 'busy' };
const stopFor = (code) => new Stop(STOPS[code] ?? 'unavailable');

async function readJson(response) {
	const chunks = [];
	let size = 0;
	for await (const chunk of response.body ?? []) {
		size += chunk.length;
		if (size > MAX_REPLY_BYTES) throw new Stop('malformed');
		chunks.push(chunk);
	}
	try {
		return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks)));
	} catch {
		throw new Stop(response.ok ? 'malformed' : 'unavailable');
	}
}

/** One customer's calls to one insurer: the headers, the tokens and one deadline for them all. */
export function openSession({ insurer, client, timeoutMs, customerId, consent, tokens: held }) {
	const deadline = AbortSignal.timeout(timeoutMs);
	const finished = new AbortController();
	const signal = AbortSignal.any([deadline, finished.signal]);
	const apiType = held ? 'user-refresh' : 'user-consent';
	let tokens = held;
	let renewal;
	let knowsCustomer = false;

	async function send(path, { headers, ...request }) {
		const id = randomBytes(13).toString('hex').slice(1).toUpperCase();
		try {
			const response = await fetch(insurer.url.replace(/\/$/, '') + path, {
				...request,
				headers: { ...headers, 'x-api-tran-id': id, 'x-api-type': apiType },
				redirect: 'error',
				signal,
			});
			return {
				ok: response.ok,
				echoed: response.headers.get('x-api-tran-id') === id,
				body: await readJson(response),
			};
		} catch (error) {
			throw error instanceof Stop ? error : new Stop(deadline.aborted ? 'timeout' : 'unavailable');
		}
	}

	async function sendOauth(path, fields) {
		const form = { org_code: insurer.orgCode, client_id: client.id, client_secret: client.secret, ...fields };
		const { ok, body } = await send(`/oauth/2.0/${path}`, {
			method: 'POST',
			body: new URLSearchParams(form),
		});
		if (ok) return body;
		throw body?.error === 'invalid_grant' ? new Stop('consentEnded') : stopFor(body?.rsp_code);
	}

	async function takeTokens(fields) {
		const reply = tokenReply.parse(await sendOauth('token', fields));
		tokens = { access: reply.access_token, refresh: reply.refresh_token ?? tokens?.refresh };
	}

	async function sendCall(method, path, fields) {
		const all = { org_code: insurer.orgCode, ...fields };
		const headers = { authorization: `Bearer ${tokens.access}` };
		const { ok, echoed, body } = await (method === 'GET'
			? send(`/v2/insu${path}?${new URLSearchParams(all)}`, { headers })
			: send(`/v2/insu${path}`, {
					method,
					headers: { ...headers, 'content-type': 'application/json' },
					body: JSON.stringify(all),
				}));
		const reply = envelope.parse(body);
		// Data that answers another request could be another customer's.
		if (reply.rsp_code.startsWith('0') && !(ok && echoed)) throw new Stop('malformed');
		return reply;
	}

	return {
		tokens: () => tokens,

		/** The reply, when it is a success or "unchanged". Calls that meet a bad token share one refresh. */
		async call(method, path, fields) {
			let reply = await sendCall(method, path, fields);
			if (reply.rsp_code === '40101') {
				await (renewal ??= takeTokens({ grant_type: 'refresh_token', refresh_token: tokens.refresh }));
				reply = await sendCall(method, path, fields);
			}
			// After a page of their policies, "not a customer" is a fault, and must not wipe what we hold.
			if (reply.rsp_code === '40403' && knowsCustomer) throw new Stop('malformed');
			if (reply.rsp_code !== '00000' && reply.rsp_code !== '00001') throw stopFor(reply.rsp_code);
			knowsCustomer = true;
			return reply;
		},

		/** Runs `work` with a token in hand, and turns whatever stops it into an outcome. */
		async run(work) {
			try {
				const grant = { grant_type: 'client_credentials', customer_id: customerId };
				if (!tokens) await takeTokens({ ...grant, consent: JSON.stringify(consent) });
				return await work();
			} catch (error) {
				if (error instanceof ZodError) return { failure: 'malformed' };
				if (!(error instanceof Stop)) throw error;
				return error.reason === 'notCustomer'
					? { policies: [], skipped: [], replies: {} }
					: { failure: error.reason };
			} finally {
				// A refresh in flight has already spent the old token, so its answer must not be lost.
				await renewal?.catch(() => {});
				finished.abort();
			}
		},

		revoke: () => sendOauth('revoke', { token: tokens.access }),
	};
}
