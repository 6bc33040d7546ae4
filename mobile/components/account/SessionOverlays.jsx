import { StyleSheet, View } from 'react-native';
import { useLoadedModule } from '@/hooks/useLoadedModule';
import { useSession } from '@/hooks/useSession';

const loadWorkers = () => import('./Workers');

/** What must stand above private content. A Modal draws over the root, so it renders its own. */
export function ModalOverlays() {
	const { status, covered } = useSession();
	return (
		status === 'signedIn' && covered && <View className="bg-background" style={StyleSheet.absoluteFill} />
	);
}

export function SessionOverlays() {
	const { status } = useSession();
	const workers = useLoadedModule(loadWorkers, status === 'signedIn');
	return (
		<>
			{workers && status === 'signedIn' && <workers.Workers />}
			<ModalOverlays />
		</>
	);
}
