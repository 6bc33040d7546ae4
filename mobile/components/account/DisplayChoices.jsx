import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useDisplay } from '@/hooks/useDisplay';
import { useFormat } from '@/hooks/useFormat';

// Named in its own language, for whoever cannot read the current one.
const OTHER_LANGUAGE = { en: { code: 'ko', name: '한국어' }, ko: { code: 'en', name: 'English' } };

/** Comes first on the screen: someone who cannot read the sign-in form cannot reach Settings either. */
export function DisplayChoices() {
	const { t } = useTranslation('account');
	const { largeText, setDisplay } = useDisplay();
	const other = OTHER_LANGUAGE[useFormat().language];
	return (
		<View className="flex-row flex-wrap gap-2">
			<Chip
				role="switch"
				aria-checked={largeText}
				selected={largeText}
				icon={ALargeSmall}
				label={t('signIn.largeText')}
				onPress={() => setDisplay({ largeText: !largeText })}
			/>
			<Chip icon={Languages} label={other.name} onPress={() => setDisplay({ language: other.code })} />
		</View>
	);
}
