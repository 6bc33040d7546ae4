import { useSyncExternalStore } from 'react';

function subscribe(onChange) {
	window.addEventListener('languagechange', onChange);
	return () => window.removeEventListener('languagechange', onChange);
}

// expo-localization also looks up number formats, which holds up the first screen.
export const useSystemLanguage = () =>
	useSyncExternalStore(subscribe, () => navigator.language.split('-')[0]);
