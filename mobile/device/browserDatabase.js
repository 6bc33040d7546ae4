// IndexedDB for the web twins: it can hold files, and keys that no script can read out.
const TABLE = 'records';

const settled = (target, doneEvent, read) =>
	new Promise((resolve, reject) => {
		target[doneEvent] = () => resolve(read());
		target.onerror = target.onabort = () => reject(target.error);
	});

let database;

function openDatabase() {
	const opening = indexedDB.open('insurance-claims', 1);
	opening.onupgradeneeded = () => opening.result.createObjectStore(TABLE);
	return settled(opening, 'onsuccess', () => opening.result);
}

/** Runs one request on the table and gives its result once it is committed. */
export async function withRecords(mode, makeRequest) {
	database ??= openDatabase();
	const transaction = (await database).transaction(TABLE, mode);
	const request = makeRequest(transaction.objectStore(TABLE));
	return settled(transaction, 'oncomplete', () => request.result);
}
