import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '@/components/ui';
import { CONTRACT_STATUS_TONES } from '@/constants/tones';
import { useErrorText } from '@/hooks/useErrorText';

export function StatusBadge({ status, ...props }) {
	const { t } = useTranslation('terms');
	return <Badge label={t(`contractStatus.${status}`)} tone={CONTRACT_STATUS_TONES[status]} {...props} />;
}

/** Why a service is closed to a contract. A lapsed one leads to chat. */
export function BlockNotice({ code }) {
	const { t } = useTranslation('contracts');
	const errorText = useErrorText();
	if (!code) return null;
	const action = code === 'contract_lapsed' ? { label: t('askToReinstate'), href: '/chat' } : undefined;
	return <Banner tone="warning" message={errorText(code)} action={action} />;
}
