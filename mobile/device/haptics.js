import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a motor refuses, and nothing depends on the buzz.
const ignore = () => {};

export const haptics = {
	select: () => selectionAsync().catch(ignore),
	success: () => notificationAsync(NotificationFeedbackType.Success).catch(ignore),
	error: () => notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
