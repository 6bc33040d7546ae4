import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Divider, Toggle } from '@/components/ui';
import { useDisplay } from '@/hooks/useDisplay';
import { useFormat } from '@/hooks/useFormat';

// Each in its own language, for whoever cannot read the current one.
const LANGUAGES = [
	{ value: 'ko', label: '한국어' },
	{ value: 'en', label: 'English' },
];

/** Someone who cannot read the sign-in screen cannot reach Settings either. */
export function DisplayChoices() {
	const { t } = useTranslation('account');
	const { largeText, setDisplay } = useDisplay();
	const { language } = useFormat();
	return (
		<Card className="py-1">
			<Toggle
				icon={ALargeSmall}
				label={t('signIn.largeText')}
				value={largeText}
				onChange={(value) => setDisplay({ largeText: value })}
			/>
			<Divider />
			<ChipGroup
				className="py-3"
				label={t('signIn.language')}
				options={LANGUAGES}
				value={language}
				onChange={(value) => setDisplay({ language: value })}
			/>
		</Card>
	);
}
