import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ProgressBar, Text, Widget } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useShownWon } from '@/hooks/useShownWon';

export function PremiumsWidget({ month, total, paid, overdue }) {
	const { t } = useTranslation('home');
	const format = useFormat();
	const won = useShownWon();
	const owes = paid < total || overdue > 0;
	return (
		<Widget
			title={t('premiums.title')}
			aside={format.month(month, { year: false })}
			link={{ label: t(owes ? 'premiums.pay' : 'premiums.see'), href: '/premiums' }}
			className="gap-2 py-3"
		>
			{total === 0 ? (
				<Text tone="muted">{t('premiums.none')}</Text>
			) : (
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
					<Text variant="title" maxScale={1.6}>
						{won(total)}
					</Text>
					<Badge
						label={t(paid < total ? 'premiums.toPay' : 'premiums.allPaid')}
						tone={paid < total ? 'link' : 'success'}
					/>
				</View>
			)}
			{paid > 0 && paid < total && (
				<>
					<ProgressBar value={paid / total} tone="success" />
					<Text variant="label" tone="muted">
						{t('premiums.partPaid', { paid: won(paid), left: won(total - paid) })}
					</Text>
				</>
			)}
			{overdue > 0 && (
				<Text variant="label" tone="danger">
					{t('premiums.overdue', { amount: won(overdue) })}
				</Text>
			)}
		</Widget>
	);
}
