/** EXPO_PUBLIC_API_URL is the server's address, with or without its /api. */
export function apiUrl() {
	const address = process.env.EXPO_PUBLIC_API_URL;
	if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.');
	return `${address.replace(/(\/api)?\/?$/, '')}/api`;
}
