import { sql } from 'kysely';
import { z } from 'zod';
import { describeIssue } from '../../core/json-file.js';
import { findIssues } from './checks.js';
import { BATCH_LINES, MAX_LINE_CHARACTERS } from './limits.js';
import { customerSchema } from './schema.js';
import { storeCustomers } from './store.js';

export const importBatchSchema = z.object({
	dryRun: z.boolean().default(false),
	lines: z.array(z.object({ number: z.int(), text: z.string().max(MAX_LINE_CHARACTERS) })).max(BATCH_LINES),
});

const ISSUES_SHOWN = 10;

const describe = (issues) =>
	issues
		.slice(0, ISSUES_SHOWN)
		.map((issue) =>
			describeIssue(issue)
				.trim()
				.replace(/^the file: /, ''),
		)
		.join('; ');

function readLine(ctx, { number, text }) {
	let value;
	try {
		value = JSON.parse(text);
	} catch (error) {
		return { number, problem: `not one whole JSON object (${error.message})` };
	}
	if (!text.trimStart().startsWith('{'))
		return { number, problem: 'must be one JSON object, for one customer' };
	const { data: customer, error } = customerSchema.safeParse(value, { reportInput: true });
	const issues = error?.issues ?? findIssues(customer, ctx.today());
	if (issues.length > 0) return { number, problem: describe(issues) };
	for (const contract of customer.contracts) {
		contract.importDigest = ctx.vault.digest(JSON.stringify([customer.identityId, contract]));
	}
	return { number, customer };
}

async function knownDigests(tx, lines) {
	const numbers = lines.flatMap(
		({ customer }) => customer?.contracts.map(({ policyNumber }) => policyNumber) ?? [],
	);
	const rows = await tx
		.selectFrom('contracts')
		.select(['policyNumber', 'importDigest'])
		.where((eb) => eb('policyNumber', '=', eb.fn.any(eb.val(numbers))))
		.execute();
	return new Map(rows.map(({ policyNumber, importDigest }) => [policyNumber, importDigest]));
}

/**
 * Gives `{ number, problem }` for a refused line and `{ number, added }` for any other, where `added` holds
 * each new contract's policy number and digest. A stored contract is never overwritten: payments and loans
 * have moved it on since.
 */
export function importLines(ctx, { lines, dryRun }) {
	const read = lines.map((line) => readLine(ctx, line));
	return ctx.transact(async (tx) => {
		// Two imports take turns, so that both cannot find the same contract new.
		await sql`select pg_advisory_xact_lock(hashtext('import'))`.execute(tx);
		const known = await knownDigests(tx, read);
		const customers = [];
		const results = read.map(({ number, customer, problem }) => {
			if (problem) return { number, problem };
			const clash = customer.contracts.find(
				({ policyNumber, importDigest }) =>
					known.has(policyNumber) && known.get(policyNumber) !== importDigest,
			);
			if (clash)
				return { number, problem: `policy ${clash.policyNumber} is already stored with other details` };
			const contracts = customer.contracts.filter(({ policyNumber }) => !known.has(policyNumber));
			const added = contracts.map(({ policyNumber, importDigest }) => [policyNumber, importDigest]);
			for (const entry of added) known.set(...entry);
			if (contracts.length > 0) customers.push({ ...customer, contracts });
			return { number, added };
		});
		if (!dryRun) await storeCustomers(ctx, tx, customers);
		return { results };
	});
}
