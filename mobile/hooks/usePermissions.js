import { useQuery } from '@tanstack/react-query';
import { notificationPermission } from '@/device/notifications';
import { photoPermissions } from '@/device/photos';

async function readPermissions() {
	const [photos, notifications] = await Promise.all([photoPermissions(), notificationPermission()]);
	return { ...photos, notifications };
}

/** Each permission as 'granted', 'denied' or 'undetermined'. Read again on return from the phone's settings. */
export function usePermissions() {
	const { data = {}, refetch } = useQuery({
		queryKey: ['permissions'],
		queryFn: readPermissions,
		staleTime: 0,
	});
	return { statuses: data, recheck: refetch };
}
