const fresh = () => ({
	language: 'en',
	/** What the app has handed to the share sheet or print preview: `{ how, name, type, bytes }`. */
	files: [],
});

/** The state behind shellFakes.js, for tests to set and inspect. */
export const device = fresh();

export const resetShellFakes = () => Object.assign(device, fresh());
