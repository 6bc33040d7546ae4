export const canApply = ({ unmet, openApplicationId }) => unmet.length === 0 && !openApplicationId;

export const describeCondition = (t, { code, age, sex }) => t(`conditions.${code}`, { age, context: sex });

/** Why a person cannot apply for a service, or null when they can. */
export function obstacleOf(t, { unmet, openApplicationId }) {
	if (openApplicationId) return t('service.alreadyOpen');
	return unmet.map((condition) => describeCondition(t, condition)).join(', ') || null;
}
