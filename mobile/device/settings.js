/** Opens this app's page in the phone's settings. Null where there is none to open. */
export { openSettings as openDeviceSettings } from 'expo-linking';
