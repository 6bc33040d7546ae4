import { z } from 'zod';
import { areas } from './areas.js';
import { UsageError } from './core/errors.js';
import { gateways } from './gateways/index.js';

const count = z.coerce.number().int().positive();

export const storageSettings = z.object({
	DATA_DIR: z.string(),
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
	DATABASE_POOL_SIZE: count.min(3).default(10),
	SECRET_KEY: z.string().min(32, 'needs 32 characters or more; make one with "openssl rand -base64 32"'),
});

/** Each area and gateway adds its own, as a `settings` export of zod fields. */
export const serverSettings = storageSettings.extend({
	HOST: z.string().default('127.0.0.1'),
	PORT: z.coerce.number().int().min(0).max(65535).default(4000),
	TRUSTED_PROXIES: z.string().optional(),
	REQUESTS_PER_MINUTE: count.default(6000),
	LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
	INSURER_NAME: z.string(),
	...Object.assign({}, ...Object.values({ ...areas, ...gateways }).map((part) => part.settings)),
});

/** Reads settings from environment variables, and names every one that is missing or wrong. */
export function readSettings(schema, environment) {
	const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
	const result = schema.safeParse(given);
	if (result.success) return result.data;
	const problems = result.error.issues.map(({ path: [name], message }) =>
		given[name] === undefined ? `  ${name} is not set` : `  ${name}: ${message}`,
	);
	throw new UsageError(
		`These settings are missing or wrong (see docs/deployment.md):\n${problems.join('\n')}`,
	);
}
