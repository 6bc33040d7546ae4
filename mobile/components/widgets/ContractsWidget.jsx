import { useTranslation } from 'react-i18next';
import { Badge, Row, Widget } from '@/components/ui';
import { CONTRACT_STATUS_TONES } from '@/constants/tones';
import { useShownWon } from '@/hooks/useShownWon';

export function ContractsWidget({ total, items }) {
	const { t } = useTranslation('home');
	const won = useShownWon();
	return (
		<Widget
			title={t('contracts.title')}
			aside={t('contracts.count', { count: total })}
			link={{ label: t('contracts.all'), href: '/contracts' }}
		>
			{items.map(({ id, productName, status, premium, nextDueDate }) => (
				<Row
					key={id}
					href={`/contracts/${id}`}
					title={productName}
					subtitle={
						nextDueDate
							? t('contracts.next', { amount: won(premium), nextDueDate })
							: t('contracts.nothingNext')
					}
					trailing={
						<Badge label={t(`terms:contractStatus.${status}`)} tone={CONTRACT_STATUS_TONES[status]} />
					}
				/>
			))}
		</Widget>
	);
}
