import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_FORMAT } from '@/lib/storage/format';

// What the app must know before it can decrypt anything. It is readable, so it holds ids and a time only.

export const RECORD_KEY = `${STORAGE_FORMAT}/session`;

const NOBODY = {
	userId: null,
	/** Null while locked. */
	sessionId: null,
	/** The server's id for this phone's biometric token. */
	deviceId: null,
	lastInputAt: 0,
	/** `{ sessionId?, deviceId? }` for each ending that the server has not heard of yet. */
	unrevoked: [],
};

let current = NOBODY;

export const record = () => current;

export async function loadRecord() {
	const stored = await AsyncStorage.getItem(RECORD_KEY)
		.then(JSON.parse)
		.catch(() => null);
	current = { ...NOBODY, ...stored };
	return current;
}

/** A full disk must not stop a lock or a sign-out, which hold in memory at once. */
export function updateRecord(changes) {
	current = { ...current, ...changes };
	return AsyncStorage.setItem(RECORD_KEY, JSON.stringify(current)).catch(() => {});
}

/** Forgets `sessionId`, `deviceId` or both, and notes them for the server to revoke. */
export function retire(...names) {
	const held = names.filter((name) => current[name]);
	if (held.length === 0) return Promise.resolve();
	return updateRecord({
		...Object.fromEntries(held.map((name) => [name, null])),
		unrevoked: [...current.unrevoked, Object.fromEntries(held.map((name) => [name, current[name]]))],
	});
}
