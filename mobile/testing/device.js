import { Dimensions } from 'react-native';

const fresh = () => ({
	language: 'en',
	/** What the app has handed to the share sheet or print preview: `{ how, name, type, bytes }`. */
	files: [],
});

/** The state behind shellFakes.js, for tests to set and inspect. */
export const device = fresh();

/** A 390 by 844 phone with this system font scale. */
export function setSystemFontScale(fontScale) {
	const size = { width: 390, height: 844, scale: 2, fontScale };
	Dimensions.set({ window: size, screen: size });
}

export function resetShellFakes() {
	Object.assign(device, fresh());
	setSystemFontScale(1);
}
