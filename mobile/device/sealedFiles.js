import { Directory, File, Paths } from 'expo-file-system';

// The documents folder, because the system may empty the cache folder at any time.
const folderOf = (accountId) => new Directory(Paths.document, 'accounts', accountId);

function remove(entry) {
	if (entry.exists) entry.delete();
}

export function openFolder(accountId) {
	const fileNamed = (name) => new File(folderOf(accountId), name);
	return {
		read: async (name) => (fileNamed(name).exists ? fileNamed(name).bytes() : null),
		async write(name, bytes) {
			folderOf(accountId).create({ intermediates: true, idempotent: true });
			fileNamed(name).write(bytes);
		},
		remove: async (name) => remove(fileNamed(name)),
	};
}

/** Also empties the cache folder, where pickers and downloads leave readable copies. */
export async function destroyFolder(accountId) {
	// The system keeps entries of its own there and may refuse their removal, which must not spare the rest.
	const entries = [folderOf(accountId), ...Paths.cache.list()];
	await Promise.allSettled(entries.map(async (entry) => remove(entry)));
}
