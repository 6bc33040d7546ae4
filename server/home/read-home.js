import { sql } from 'kysely';
import { seoulDate } from '../../domain/dates.js';
import { rankNeeds } from '../../domain/home/needs.js';
import { preferencesFrom } from '../../domain/home/preferences.js';
import { menusToSuggest } from '../../domain/home/usage.js';
import { runPrepared } from '../db/prepared.js';

// The app shows "99+" from here on, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;

const selectPersonal = ({ userId, now }) => sql`
	select json_build_object(
		'name', (select name from users where id = ${userId}),
		'choices', coalesce((select choices from preferences where user_id = ${userId}), '{}'),
		'usages', array(
			select json_build_object('menu', menu, 'score', score, 'usedAt', used_at)
			from menu_usage where user_id = ${userId}
		),
		'snoozedIds', array(select need_id from snoozes where user_id = ${userId} and ends_at > ${now}),
		'unreadCount', (
			select count(*) from (
				select from notifications where user_id = ${userId} and read_at is null limit ${sql.lit(MAX_UNREAD_COUNT)}
			) unread
		)
	)`;

const CUSTOMER = Symbol('the customer who asks');

/** One statement for any customer, with a JSON column for each `[name, select]`. */
function compose({ ctx, now, today }, columns) {
	const scope = { userId: CUSTOMER, now, today };
	const list = columns.map(([name, select]) => sql`(${select(scope)}) as ${sql.raw(`"${name}"`)}`);
	return sql`select ${sql.join(list)}`.compile(ctx.db);
}

const latest = new WeakMap();

/** Composing the whole statement costs more than sending it, so the requests of one second share it. */
function composeShared(scope, columns) {
	const second = Math.floor(scope.now / 1000);
	if (latest.get(scope.ctx)?.second !== second) {
		latest.set(scope.ctx, { second, statement: compose(scope, columns) });
	}
	return latest.get(scope.ctx).statement;
}

async function run({ ctx, userId }, statement) {
	const parameters = statement.parameters.map((value) => (value === CUSTOMER ? userId : value));
	return (await runPrepared(ctx, { sql: statement.sql, parameters }))[0];
}

const logFailure = (ctx, section, error) => ctx.log.error({ err: error, section }, 'Home section failed');

/** Every section in one round trip. Only if that fails is each asked alone, to leave out the one at fault. */
async function readRow(scope, sections) {
	const personal = ['personal', selectPersonal];
	const columns = sections.map(([name, { select }]) => [name, select]);
	try {
		return await run(scope, composeShared(scope, [personal, ...columns]));
	} catch {
		const row = await run(scope, compose(scope, [personal]));
		for (const column of columns) {
			try {
				Object.assign(row, await run(scope, compose(scope, [column])));
			} catch (error) {
				logFailure(scope.ctx, column[0], error);
			}
		}
		return row;
	}
}

/** What a section shows, or null if it failed. */
function presentSection(name, section, row, scope) {
	try {
		return name in row ? section.present(row[name], scope) : null;
	} catch (error) {
		logFailure(scope.ctx, name, error);
		return null;
	}
}

/** Everything that Home shows. Each widget stands under its area's name, and `failed` names the missing. */
export async function readHome(ctx, userId) {
	const now = ctx.now();
	const scope = { userId, now, today: seoulDate(now), ctx };
	const sections = Object.entries(ctx.areas).flatMap(([name, { home }]) => (home ? [[name, home]] : []));
	const row = await readRow(scope, sections);
	const shown = sections.map(([name, section]) => [name, presentSection(name, section, row, scope)]);

	const { name, choices, usages, snoozedIds, unreadCount } = row.personal;
	const preferences = preferencesFrom(choices);
	const needs = shown.flatMap(([, section]) => section?.needs ?? []);
	return {
		asOf: now,
		name,
		preferences,
		unreadCount,
		suggestedMenus: menusToSuggest(usages, preferences.pinnedMenus, now),
		...rankNeeds(needs, { now, snoozedIds }),
		...Object.fromEntries(shown.map(([area, section]) => [area, section?.widget])),
		failed: shown.filter(([, section]) => section === null).map(([area]) => area),
	};
}
