import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openDeviceSettings } from '../settings';

export const cameraAccess = async () => (await getCameraPermissionsAsync()).status;

/** Android also reports a lapsed "Only this time" as refused, and only asking again undoes that. */
export async function allowCamera() {
	const { canAskAgain } = await getCameraPermissionsAsync();
	await (canAskAgain ? requestCameraPermissionsAsync() : openDeviceSettings());
}
