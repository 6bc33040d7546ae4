// A stand-in for the phone's notification centre. Tests read and set `require('expo-notifications').centre`.

jest.mock('expo-notifications', () => {
	const centre = {
		status: 'undetermined',
		/** What the user answers when asked. */
		answer: 'granted',
		banners: [],
		listeners: new Set(),
		tap: (content) =>
			centre.listeners.forEach((listener) => listener({ notification: { request: { content } } })),
	};
	return {
		centre,
		AndroidImportance: {},
		setNotificationHandler() {},
		setNotificationChannelAsync: async () => null,
		getPermissionsAsync: async () => ({ status: centre.status }),
		requestPermissionsAsync: async () => ({ status: (centre.status = centre.answer) }),
		scheduleNotificationAsync: async ({ content }) => String(centre.banners.push(content)),
		dismissAllNotificationsAsync: async () => void centre.banners.splice(0),
		getLastNotificationResponse: () => null,
		clearLastNotificationResponse() {},
		addNotificationResponseReceivedListener(listener) {
			centre.listeners.add(listener);
			return { remove: () => centre.listeners.delete(listener) };
		},
	};
});
