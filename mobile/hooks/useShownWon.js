import { useTranslation } from 'react-i18next';
import { useDisplay } from './useDisplay';
import { useFormat } from './useFormat';

/** Formats exact won, or masks it while the customer hides amounts. */
export function useShownWon() {
	const { t } = useTranslation('home');
	const { won } = useFormat();
	return useDisplay().hideAmounts ? () => t('amounts.masked') : won;
}
