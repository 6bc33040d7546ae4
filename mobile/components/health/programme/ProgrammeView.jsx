import { PROGRAMME_ID } from '@insurance-claims/domain/health/applications';
import { useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useProgrammes } from '@/api/healthProgrammes';
import { QueryView, Skeleton } from '@/components/ui';
import { servicePath } from '../paths';
import { useHealthText } from '../useHealthText';

/** The states of the programme in the address, or of any when it names none. `children(programme, all)`. */
export function ProgrammeView({ children }) {
	const { t } = useHealthText();
	const { id } = useLocalSearchParams();
	const query = useProgrammes();
	const programme = query.data?.find((one) => !id || one.id === id);
	// Just after joining, the list on hand is the one from before.
	if (!programme && query.data && query.isFetching) return <Skeleton />;
	const empty = {
		icon: Footprints,
		title: t('programme.notJoined'),
		action: { label: t('programme.about'), href: servicePath(PROGRAMME_ID) },
	};
	return (
		<QueryView query={query} isEmpty={() => !programme} empty={empty}>
			{(programmes) => children(programme, programmes)}
		</QueryView>
	);
}
