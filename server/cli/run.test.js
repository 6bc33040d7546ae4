import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openEmbedded } from '../db/embedded.js';
import { createClient } from '../testing/client.js';
import { runCli } from '../testing/helpers.js';
import { spawnCli, spawnSandbox } from '../testing/processes.js';

const folder = await mkdtemp(join(tmpdir(), 'insurance-run-'));
after(() => rm(folder, { recursive: true }));
const demoArguments = ['demo', '--port', '0', '--data', folder];

async function startDemo(t) {
	const running = await spawnCli(demoArguments, { ready: /Ctrl\+C/ });
	t.after(() => running.stop('SIGKILL'));
	const api = `${/running at (\S+)/.exec(running.output())[1]}/api`;
	const { accessToken } = await createClient(api).ok.post('/auth/login', {
		loginId: 'demo',
		password: 'demo-password',
	});
	return { ...running, customer: createClient(api, accessToken) };
}

test('the demo survives a cut-short first start and a kill, and refuses a second server on its folder', async (t) => {
	await mkdir(join(folder, 'database.new'));
	await writeFile(join(folder, 'database.new/PG_VERSION'), '');
	const first = await startDemo(t);
	const consent = [{ purpose: 'healthData' }, { 'idempotency-key': 'before-the-kill' }];
	const given = await first.customer.ok.post('/consents', ...consent);

	const second = await runCli(demoArguments);
	assert.equal(second.code, 1);
	assert.match(second.stderr, /Another server is using the data folder/);

	await first.stop('SIGKILL');
	const restarted = await startDemo(t);
	assert.ok((await restarted.customer.ok.get('/consents')).items.some(({ id }) => id === given.id));
	assert.deepEqual(await restarted.customer.ok.post('/consents', ...consent), given);
	assert.equal(await restarted.stop(), 0);
});

test('the embedded database syncs each commit to disk', async (t) => {
	const syncs = t.mock.method(fs, 'fsyncSync');
	syncBuiltinESMExports();
	const pool = await openEmbedded(folder);
	syncs.mock.resetCalls();
	await pool.query('update installation set kind = kind');
	assert.ok(syncs.mock.callCount() > 0);
	await pool.end();
});

test('serve names each missing setting', async () => {
	const { code, stderr } = await runCli(['serve'], { env: { SECRET_KEY: 'short' } });
	assert.equal(code, 1);
	for (const name of ['DATA_DIR', 'INSURER_NAME']) assert.match(stderr, new RegExp(`${name} is not set`));
	assert.match(stderr, /SECRET_KEY: needs 32 characters/);
});

test('serve refuses a database that the demo made', async (t) => {
	const sandbox = await spawnSandbox();
	t.after(() => sandbox.stop());
	const env = {
		...sandbox.settings,
		DATA_DIR: folder,
		SECRET_KEY: 'k'.repeat(32),
		INSURER_NAME: 'Test Life',
		PORT: '0',
	};
	const { code, stderr } = await runCli(['serve'], { env });
	assert.equal(code, 1);
	assert.match(stderr, /The demo made this database/);
});
