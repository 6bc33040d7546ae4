import pg from 'pg';
import { UsageError } from '../core/errors.js';
import { PARSERS } from './parsers.js';

export async function openPostgres(url, { size, onError }) {
	const pool = new pg.Pool({
		connectionString: url,
		max: size,
		connectionTimeoutMillis: 10_000,
		types: { getTypeParser: (type, format) => PARSERS[type] ?? pg.types.getTypeParser(type, format) },
	});
	// A database restart breaks idle and busy connections alike, and an unheard error would end the process.
	pool.on('error', onError);
	pool.on('connect', (client) => client.on('error', () => {}));
	try {
		await pool.query('select 1');
	} catch (error) {
		await pool.end();
		throw new UsageError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
	}
	return pool;
}

/** Runs `work` while no other server process runs its own: two that create job queues together deadlock. */
export async function withStartupLock(pool, work) {
	const client = await pool.connect();
	try {
		await client.query("select pg_advisory_lock(hashtext('startup'))");
		return await work();
	} finally {
		// Ending the connection frees the lock, whatever state it is in.
		client.release(true);
	}
}
