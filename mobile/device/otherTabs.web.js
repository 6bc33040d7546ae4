/** Calls back when another tab of this browser changes the stored value. */
export function watchOtherTabs(key, onChange) {
	const listener = (event) => event.key === key && onChange();
	window.addEventListener('storage', listener);
	return () => window.removeEventListener('storage', listener);
}
