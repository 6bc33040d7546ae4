import { useTranslation } from 'react-i18next';
import { formats } from '@/lib/i18n';

/** Money and date formatters in the current language. */
export function useFormat() {
	const { t } = useTranslation();
	return formats[t('language')];
}
