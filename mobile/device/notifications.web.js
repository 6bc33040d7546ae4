const shown = new Set();
const handlers = new Set();

// Safari on a phone has no Notification, unless the page has been added to the home screen.
const isSupported = () => 'Notification' in window;

export async function notificationPermission() {
	if (!isSupported()) return 'denied';
	return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askNotificationPermission() {
	if (isSupported()) await Notification.requestPermission();
	return notificationPermission();
}

export async function showBanner({ title, body, data }) {
	if ((await notificationPermission()) !== 'granted') return false;
	// The tag makes one banner of the same message arriving in several tabs.
	const banner = new Notification(title, { body, tag: data.id });
	shown.add(banner);
	banner.onclose = () => shown.delete(banner);
	banner.onclick = () => {
		window.focus();
		banner.close();
		handlers.forEach((handler) => handler(data));
	};
	return true;
}

export function onBannerOpened(handler) {
	handlers.add(handler);
	return () => handlers.delete(handler);
}

export const clearBanners = async () => shown.forEach((banner) => banner.close());
