import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { photoPermissions } from '@/device/photos';

/**
 * The sources to offer: 'camera' and 'album', less those that the user refused. Null until known.
 * Call `recheck` after a pick, which may have asked for the camera.
 */
export function usePhotoSources() {
	const [sources, setSources] = useState(null);

	const recheck = useCallback(
		() =>
			photoPermissions().then((permissions) =>
				setSources(['camera', 'album'].filter((source) => permissions[source] !== 'denied')),
			),
		[],
	);

	useEffect(() => {
		recheck();
		// The user may be back from the device's settings.
		const subscription = AppState.addEventListener('change', (state) => state === 'active' && recheck());
		return () => subscription.remove();
	}, [recheck]);

	return { sources, recheck };
}
