import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { CLAIM_STATE_TONES } from '@/constants/tones';

export function StateBadge({ state, className }) {
	const { t } = useTranslation('terms');
	return <Badge label={t(`claimState.${state}`)} tone={CLAIM_STATE_TONES[state]} className={className} />;
}
