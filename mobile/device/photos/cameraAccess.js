import { getCameraPermissionsAsync } from 'expo-image-picker';

export const cameraAccess = async () => (await getCameraPermissionsAsync()).status;
