import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { TONES } from '@/constants/tones';
import { useTheme } from '@/hooks/useTheme';

export function Spinner({ tone = 'muted', ...props }) {
	const { t } = useTranslation();
	const { colours } = useTheme();
	return <ActivityIndicator aria-label={t('loading')} color={colours[TONES[tone].colour]} {...props} />;
}
