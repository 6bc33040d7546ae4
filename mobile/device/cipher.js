import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const keyName = (accountId) => `storage-key.${accountId}`;

async function accountKey(accountId) {
	const stored = await SecureStore.getItemAsync(keyName(accountId), OPTIONS);
	if (stored) return AESEncryptionKey.import(stored, 'hex');
	const key = await AESEncryptionKey.generate();
	await SecureStore.setItemAsync(keyName(accountId), await key.encoded('hex'), OPTIONS);
	return key;
}

/** AES-256-GCM under the account's own key, which is made on first use. */
export async function openCipher(accountId) {
	const key = await accountKey(accountId);
	return {
		seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
		async unseal(bytes) {
			const sealed = AESSealedData.fromCombined(bytes);
			// On Android the library returns its whole output buffer, which older versions make a tag too long.
			return (await aesDecryptAsync(sealed, key)).subarray(0, bytes.length - sealed.ivSize - sealed.tagSize);
		},
	};
}

export const destroyCipher = (accountId) => SecureStore.deleteItemAsync(keyName(accountId), OPTIONS);
