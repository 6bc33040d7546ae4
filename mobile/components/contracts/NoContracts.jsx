import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useLinkContracts } from '@/api/contracts';
import { Button, EmptyState, toast } from '@/components/ui';

/** "Find my insurance" links the customer's own contracts; if there are none, it offers the other insurers. */
export function NoContracts() {
	const { t } = useTranslation('contracts');
	const link = useLinkContracts();
	const foundNone = link.data?.total === 0;
	const onPress = () => link.mutate(undefined, { onError: (error) => toast.error(error) });
	return (
		<EmptyState
			icon={ScrollText}
			title={t('empty.title')}
			message={t(foundNone ? 'empty.noneFound' : 'empty.message')}
			action={{ label: t('empty.find'), needsServer: true, loading: link.isPending, onPress }}
		>
			{foundNone && <Button label={t('empty.otherInsurers')} variant="link" href="/coverage" />}
		</EmptyState>
	);
}
