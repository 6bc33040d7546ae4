import { withRecords } from './browserDatabase';

const prefixOf = (accountId) => `file/${accountId}/`;

export function openFolder(accountId) {
	const key = (name) => prefixOf(accountId) + name;
	return {
		read: async (name) => (await withRecords('readonly', (records) => records.get(key(name)))) ?? null,
		write: (name, bytes) => withRecords('readwrite', (records) => records.put(bytes, key(name))),
		remove: (name) => withRecords('readwrite', (records) => records.delete(key(name))),
	};
}

export function destroyFolder(accountId) {
	const everyFile = IDBKeyRange.bound(prefixOf(accountId), `${prefixOf(accountId)}\uffff`);
	return withRecords('readwrite', (records) => records.delete(everyFile));
}
