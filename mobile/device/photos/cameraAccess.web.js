// expo-image-picker always reports the camera as granted on the web, so ask the browser.
export async function cameraAccess() {
	try {
		const { state } = await navigator.permissions.query({ name: 'camera' });
		return state === 'prompt' ? 'undetermined' : state;
	} catch {
		// Not every browser knows this permission's name.
		return 'undetermined';
	}
}

// A page cannot ask again after a refusal.
export const allowCamera = null;
