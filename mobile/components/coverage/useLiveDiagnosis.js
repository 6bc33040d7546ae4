import { diagnose } from '@insurance-claims/domain/coverage/diagnose';
import { portfolioFor } from '@insurance-claims/domain/coverage/household';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useHousehold } from '@/api/coverage';

/** Today's diagnosis of the route's `person`, by the same rules that the server stores reports with. */
export function useLiveDiagnosis() {
	const { person: personId } = useLocalSearchParams();
	const query = useHousehold();
	const household = query.data;
	const live = useMemo(() => {
		if (!household) return null;
		const portfolio = portfolioFor(household, personId);
		return {
			household,
			portfolio,
			person: portfolio.person,
			report: diagnose(portfolio, household.guideline),
		};
	}, [household, personId]);
	return { query, live };
}

/** A path of the Coverage tab that keeps the chosen person. */
export const pathFor = (path, person) =>
	`/coverage/${path}${person.relation === 'self' ? '' : `?person=${person.id}`}`;
