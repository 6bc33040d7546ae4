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
