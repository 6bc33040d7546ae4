import * as SecureStore from 'expo-secure-store';

const KEY = 'session-tokens';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** `{ accessToken, refreshToken }`, or null when the phone has none. */
export const loadTokens = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));

export const saveTokens = (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);

export const deleteTokens = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
