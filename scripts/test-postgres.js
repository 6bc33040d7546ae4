// Runs the files given, or else every server/**/*.postgres.js.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { withPostgres } from './local-postgres.js';

const server = join(import.meta.dirname, '../server');
const all = readdirSync(server, { recursive: true }).filter((file) => file.endsWith('.postgres.js'));
const files = process.argv.length > 2 ? process.argv.slice(2) : all.map((file) => join(server, file));

await withPostgres(() => {
	const args = ['--test', '--test-reporter=spec', '--test-concurrency=2', ...files];
	process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
});
