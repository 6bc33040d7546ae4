import { useHealthServices } from '@/api/health';
import { QueryView, Skeleton } from '@/components/ui';
import { Sheet } from '@/components/ui/forms';
import { useHealthText } from '../useHealthText';

/** Holds a sheet's place until the catalogue has given its service. `children` is a function of that. */
export function ServiceSheet({ serviceId, onClose, children }) {
	const { t } = useHealthText();
	const services = useHealthServices();
	const service = services.data?.find(({ id }) => id === serviceId);
	if (service) return children(service);
	return (
		<Sheet title={t('title')} onClose={onClose}>
			<QueryView
				query={services}
				skeleton={<Skeleton cards={1} />}
				isEmpty={() => true}
				empty={{ title: t('errors.service_closed') }}
			/>
		</Sheet>
	);
}
