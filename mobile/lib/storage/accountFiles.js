import { lendUri, readUri } from '@/device/sealedFiles';
import { newId } from '@/lib/ids';
import { accountStorage } from '@/lib/session/accountData';

// The signed-in account's encrypted files, such as photos that wait for a connection.

/** Keeps a copy of a local URI or of bytes, and gives its id. The original is the caller's to delete. */
export async function keepFile(source) {
	const storage = accountStorage();
	const id = newId();
	await storage.writeFile(id, typeof source === 'string' ? await readUri(source) : source);
	return id;
}

/** `{ uri, release }` for an upload or a preview, or null when the file is missing or damaged. */
export async function openKeptFile(id, type = 'image/jpeg') {
	const bytes = await accountStorage().readFile(id);
	return bytes && lendUri(`${newId()}.${type.split('/')[1]}`, bytes, type);
}

export const hasKeptFile = async (id) => accountStorage().hasFile(id);

export const removeKeptFile = async (id) => accountStorage().removeFile(id);
