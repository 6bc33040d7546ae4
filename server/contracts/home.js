import { sql } from 'kysely';

const SHOWN = 3;

export const home = {
	select: ({ userId }) => sql`
		select json_build_object(
			'total', (select count(*) from contracts where user_id = ${userId}),
			'items', coalesce(json_agg(shown), '[]')
		)
		from (
			select id, product_name as "productName", status, premium, cycle,
				(select min(due_date) from instalments where contract_id = contracts.id and state <> 'paid') as "nextDueDate"
			from contracts where user_id = ${userId} order by created_at, id limit ${sql.lit(SHOWN)}
		) shown`,
	present: (widget) => ({ widget }),
};
