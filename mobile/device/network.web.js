export function watchNetwork(onHint) {
	const events = ['online', 'offline'];
	events.forEach((name) => window.addEventListener(name, onHint));
	return () => events.forEach((name) => window.removeEventListener(name, onHint));
}
