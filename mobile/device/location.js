import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
} from 'expo-location';

const RECENT_MS = 2 * 60_000;

/** 'granted', 'denied' or 'undetermined'. It never asks. */
export const locationPermission = async () => (await getForegroundPermissionsAsync()).status;

/**
 * Asks if it may, then gives `{ latitude, longitude }`, or null when refused. It can fail, or never
 * settle. `onSearch` is called once the wait is for the position and no longer for the user.
 */
export async function findPosition(onSearch) {
	if (!(await requestForegroundPermissionsAsync()).granted) return null;
	onSearch();
	const { coords } =
		(await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
		(await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
	return { latitude: coords.latitude, longitude: coords.longitude };
}
