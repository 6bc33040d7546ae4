import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../server/testing/processes.js';

// Debian keeps the server's programs off PATH.
const DEBIAN = '/usr/lib/postgresql';

/** The path of one of PostgreSQL's programs: in POSTGRES_BIN, on PATH, or where Debian puts it. */
export function postgresProgram(name) {
	const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
	const folders = [process.env.POSTGRES_BIN, ...process.env.PATH.split(delimiter), ...debian].filter(Boolean);
	const found = folders.map((folder) => join(folder, name)).find(existsSync);
	if (!found)
		throw new Error(
			`PostgreSQL's ${name} was not found. Install PostgreSQL, or set POSTGRES_BIN to its folder.`,
		);
	return found;
}

/** A throw-away PostgreSQL server on loopback. */
export async function startLocalPostgres() {
	const folder = await mkdtemp(join(tmpdir(), 'insurance-postgres-'));
	// PostgreSQL refuses to run as root.
	const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
	const user = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : {};
	if (user.uid) await chown(folder, user.uid, user.gid);
	const run = (name, ...args) =>
		promisify(execFile)(postgresProgram(name), ['-D', folder, ...args], { ...user, cwd: folder });

	const port = await freePort();
	const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c shared_buffers=1GB -c max_wal_size=8GB`;
	const control = (...args) => run('pg_ctl', '-l', join(folder, 'log'), '-o', options, ...args);
	await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
	await control('start');
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		/** Stops it as a crash would, then starts it again. */
		crash: () => control('-m', 'immediate', 'restart'),
		async stop() {
			await control('-m', 'immediate', 'stop');
			await rm(folder, { recursive: true, force: true });
		},
	};
}

/** Runs `work` with TEST_DATABASE_URL set: to the caller's server, or else to a throw-away one. */
export async function withPostgres(work) {
	if (process.env.TEST_DATABASE_URL) return work();
	const postgres = await startLocalPostgres();
	process.env.TEST_DATABASE_URL = postgres.url;
	try {
		return await work();
	} finally {
		await postgres.stop();
	}
}
