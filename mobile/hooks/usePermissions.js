import { useQuery } from '@tanstack/react-query';
import { locationPermission } from '@/device/location';
import { notificationPermission } from '@/device/notifications';
import { photoPermissions } from '@/device/photos';

async function readPermissions() {
	const [photos, notifications, location] = await Promise.all([
		photoPermissions(),
		notificationPermission(),
		locationPermission(),
	]);
	return { ...photos, notifications, location };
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
