import { withRecords } from './browserDatabase';

const prefixOf = (accountId) => `file/${accountId}/`;

export function openFolder(accountId) {
	const key = (name) => prefixOf(accountId) + name;
	return {
		has: async (name) => (await withRecords('readonly', (records) => records.count(key(name)))) > 0,
		read: async (name) => (await withRecords('readonly', (records) => records.get(key(name)))) ?? null,
		write: (name, bytes) => withRecords('readwrite', (records) => records.put(bytes, key(name))),
		remove: (name) => withRecords('readwrite', (records) => records.delete(key(name))),
	};
}

export function destroyFolder(accountId) {
	const everyFile = IDBKeyRange.bound(prefixOf(accountId), `${prefixOf(accountId)}\uffff`);
	return withRecords('readwrite', (records) => records.delete(everyFile));
}

export const readUri = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function lendUri(_name, bytes, type) {
	const uri = URL.createObjectURL(new Blob([bytes], { type }));
	return { uri, release: () => URL.revokeObjectURL(uri) };
}
