// The test server in a process of its own, for Jest. Fork it with `startTestServer`'s options as a JSON argument.
// It sends `{ url, staffToken }`, then answers each `{ id, path, args }` with `{ id, result }` or `{ id, error }`.
// `path` names a method of the test server, such as `clock.advance`, `runJob` or `sandbox.bank.setFault`.
import { startTestServer } from './start.js';

const server = await startTestServer({
	now: Date.now(),
	running: true,
	...JSON.parse(process.argv[2] ?? '{}'),
});

process.on('message', async ({ id, path, args = [] }) => {
	try {
		const names = path.split('.');
		const method = names.pop();
		const owner = names.reduce((object, name) => object[name], server);
		process.send({ id, result: await owner[method](...args) });
	} catch (error) {
		process.send({ id, error: error.message });
	}
});
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send({ url: server.url, staffToken: server.staff('all').token });
