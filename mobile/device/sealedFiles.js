import { Directory, File, Paths } from 'expo-file-system';

// The documents folder, because the system may empty the cache folder at any time.
const folderOf = (accountId) => new Directory(Paths.document, 'accounts', accountId);

function write(folder, name, bytes) {
	folder.create({ intermediates: true, idempotent: true });
	const file = new File(folder, name);
	file.write(bytes);
	return file;
}

function remove(entry) {
	if (entry.exists) entry.delete();
}

export function openFolder(accountId) {
	const fileNamed = (name) => new File(folderOf(accountId), name);
	return {
		has: async (name) => fileNamed(name).exists,
		read: async (name) => (fileNamed(name).exists ? fileNamed(name).bytes() : null),
		write: async (name, bytes) => void write(folderOf(accountId), name, bytes),
		remove: async (name) => remove(fileNamed(name)),
	};
}

/** Also empties the cache folder, where pickers and downloads leave readable copies. */
export async function destroyFolder(accountId) {
	remove(folderOf(accountId));
	Paths.cache.list().forEach(remove);
}

export const readUri = (uri) => new File(uri).bytes();

/** A readable copy for an upload or a preview. */
export function lendUri(name, bytes, _type) {
	const file = write(new Directory(Paths.cache, 'opened'), name, bytes);
	return { uri: file.uri, release: () => remove(file) };
}
