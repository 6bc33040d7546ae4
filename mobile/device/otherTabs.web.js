/** Calls back when another tab of this browser changes the stored value. */
export function watchOtherTabs(key, onChange) {
	const listener = (event) => event.key === key && onChange();
	window.addEventListener('storage', listener);
	return () => window.removeEventListener('storage', listener);
}

/** Holds a name until the returned function is called or the tab closes. Gives null if another tab holds it. */
export function reserveForThisTab(name) {
	// Without locks (plain HTTP, or Safari before 15.4) every tab takes itself for the only one.
	if (!navigator.locks) return Promise.resolve(async () => {});
	return new Promise((resolve) => {
		const released = navigator.locks.request(name, { ifAvailable: true }, (lock) =>
			lock ? new Promise((release) => resolve(() => (release(), released))) : resolve(null),
		);
		// A browser that blocks storage for the site refuses locks too.
		released.catch(() => resolve(async () => {}));
	});
}
