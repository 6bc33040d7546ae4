// expo-location's web build waits for a position before it reports the permission, and then takes
// one of any age.
const RECENT_MS = 2 * 60_000;

export async function locationPermission() {
	const { state } = await navigator.permissions.query({ name: 'geolocation' });
	return state === 'prompt' ? 'undetermined' : state;
}

/** A browser asks and searches in one call. */
export function findPosition(onSearch) {
	onSearch();
	return new Promise((resolve, reject) =>
		navigator.geolocation.getCurrentPosition(
			({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
			(error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
			{ maximumAge: RECENT_MS },
		),
	);
}
