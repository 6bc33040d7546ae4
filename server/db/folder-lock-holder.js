import { join } from 'node:path';
import { parentPort, workerData as folder } from 'node:worker_threads';
import lockfile from 'proper-lockfile';

// A killed server's lock goes stale after three seconds, and the retries outlast that.
const release = await lockfile.lock(folder, {
	lockfilePath: join(folder, 'lock'),
	stale: 3000,
	update: 1000,
	retries: { retries: 22, factor: 1, minTimeout: 200 },
});
parentPort.postMessage('locked');
parentPort.once('message', () => release());
