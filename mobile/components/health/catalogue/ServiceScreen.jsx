import { PROGRAMME_ID } from '@insurance-claims/domain/health/applications';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useHealthServices } from '@/api/health';
import { Button, QueryView, Screen } from '@/components/ui';
import { ApplySheet } from '../form/ApplySheet';
import { useHasDraft } from '../form/drafts';
import { applicationPath } from '../paths';
import { useHealthText } from '../useHealthText';
import { ServiceDetails } from './ServiceDetails';
import { canApply, obstacleOf } from './standing';

function MainAction({ service, onApply }) {
	const { t } = useHealthText();
	const hasDraft = useHasDraft(service.id);
	if (service.people.some(canApply))
		return <Button label={t(hasDraft ? 'service.resume' : 'service.apply')} onPress={onApply} />;
	const id = service.people.find((person) => person.openApplicationId)?.openApplicationId;
	if (!id) return <Button label={t('service.apply')} disabledReason={obstacleOf(t, service.people[0])} />;
	const label = t(service.id === PROGRAMME_ID ? 'programme.open' : 'service.seeApplication');
	return <Button label={label} href={applicationPath({ id, serviceId: service.id })} />;
}

export function ServiceScreen() {
	const { t, local } = useHealthText();
	const { id } = useLocalSearchParams();
	const services = useHealthServices();
	const [applying, setApplying] = useState(false);
	const service = services.data?.find((one) => one.id === id);
	return (
		<Screen
			title={service ? local(service.content.title) : t('title')}
			onRefresh={services.refetch}
			footer={service && <MainAction service={service} onApply={() => setApplying(true)} />}
		>
			<QueryView
				query={services}
				isEmpty={() => !service}
				empty={{ title: t('errors.service_closed'), action: { label: t('service.browse'), href: '/health' } }}
			>
				{() => <ServiceDetails service={service} />}
			</QueryView>
			{applying && <ApplySheet serviceId={id} replacesScreen onClose={() => setApplying(false)} />}
		</Screen>
	);
}
