import { withRecords } from './browserDatabase';

const ALGORITHM = 'AES-GCM';
const IV_BYTES = 12;
const keyName = (accountId) => `key/${accountId}`;

async function accountKey(accountId) {
	const stored = await withRecords('readonly', (records) => records.get(keyName(accountId)));
	if (stored) return stored;
	const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
		'encrypt',
		'decrypt',
	]);
	await withRecords('readwrite', (records) => records.add(key, keyName(accountId)));
	return key;
}

export async function openCipher(accountId) {
	const key = await accountKey(accountId);
	return {
		async seal(bytes) {
			const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
			const ciphertext = new Uint8Array(await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, bytes));
			const sealed = new Uint8Array(IV_BYTES + ciphertext.length);
			sealed.set(iv);
			sealed.set(ciphertext, IV_BYTES);
			return sealed;
		},
		async unseal(sealed) {
			const iv = sealed.subarray(0, IV_BYTES);
			return new Uint8Array(
				await crypto.subtle.decrypt({ name: ALGORITHM, iv }, key, sealed.subarray(IV_BYTES)),
			);
		},
	};
}

export const destroyCipher = (accountId) =>
	withRecords('readwrite', (records) => records.delete(keyName(accountId)));
