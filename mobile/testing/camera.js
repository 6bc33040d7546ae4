const fresh = () => ({
	/** Each is 'granted', 'denied' or 'undetermined'. An undetermined camera is granted when asked for. */
	permissions: { camera: 'granted', album: 'granted' },
	/** When set, a denied camera is granted when asked for, as after Android's "Only this time". */
	canAskAgain: false,
	/** The files that the next pick returns, `{ name, bytes }`. None means that the user cancels. */
	next: [],
	/** When set, the pick never returns and its result waits for the next start, as on Android. */
	closesApp: false,
	pendingResult: null,
	/** The cache folder, by URI. */
	cache: new Map(),
});

/** The state behind claimsFakes.js, for tests to set and inspect. */
export const camera = fresh();

export const resetCamera = () => Object.assign(camera, fresh());
