import { PROGRAMME_ID } from '@insurance-claims/domain/health/applications';
import { View } from 'react-native';
import { Icon, Text, Widget } from '@/components/ui';
import { canApply } from '../catalogue/standing';
import { servicePath } from '../paths';
import { useHealthText } from '../useHealthText';
import { METRIC_LOOKS, METRIC_NAMES } from './metrics';

/** Stands where the week's chart will be, until someone in the family joins. */
export function InvitationWidget({ services }) {
	const { t } = useHealthText();
	if (!services.some(({ id, people }) => id === PROGRAMME_ID && people.some(canApply))) return null;
	return (
		<Widget
			title={t('programme.invitation')}
			link={{ label: t('programme.start'), href: servicePath(PROGRAMME_ID) }}
			className="gap-3 py-3"
		>
			<View className="flex-row">
				{METRIC_NAMES.map((metric) => (
					<View key={metric} className="flex-1 items-center gap-1.5">
						<View className="rounded-full bg-link-soft p-3">
							<Icon as={METRIC_LOOKS[metric].icon} tone="link" />
						</View>
						<Text variant="caption" maxScale={1.2}>
							{t(`metrics.${metric}`, { context: 'short' })}
						</Text>
					</View>
				))}
			</View>
			<Text variant="label" tone="muted">
				{t('programme.invitationHint')}
			</Text>
		</Widget>
	);
}
