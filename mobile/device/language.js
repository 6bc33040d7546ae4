import { useLocales } from 'expo-localization';

export const useSystemLanguage = () => useLocales()[0].languageCode;
